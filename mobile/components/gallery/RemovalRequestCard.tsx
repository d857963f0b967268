import type { RemovalRequest } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, InsetPanel, Picture, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { useAnswerRequest, type Answer } from '@/hooks/gallery/useRemovalRequests';

const HOUR_MS = 3_600_000;

interface Props {
  request: RemovalRequest;
  onView: () => void;
}

export function RemovalRequestCard({ request, onView }: Props) {
  const { t } = useTranslation();
  const { item, eventTitle, requestCount, notes, answerBy } = request;
  const hoursLeft = Math.ceil((Date.parse(answerBy) - useNow().getTime()) / HOUR_MS);
  const { answer, answering } = useAnswerRequest(item);
  const choice = (name: Answer) => ({
    grow: true,
    busy: answering === name,
    onPress: () => void answer(name),
  });
  return (
    <Card style={styles.card}>
      <Touchable label={t('gallery.removal.view')} feedback="dim" onPress={onView}>
        <Picture source={item} style={styles.picture} />
      </Touchable>
      <View style={styles.words}>
        <Text variant="name">{t('gallery.removal.who', { count: requestCount })}</Text>
        <Text color="muted">{eventTitle}</Text>
        <Badge
          icon="time-outline"
          tone={hoursLeft > 0 ? 'warning' : 'danger'}
          label={
            hoursLeft > 0
              ? t('gallery.removal.due', { count: hoursLeft })
              : t('gallery.removal.overdue')
          }
        />
      </View>
      {notes.map((note, index) => (
        <InsetPanel key={index}>
          <Text>{note}</Text>
        </InsetPanel>
      ))}
      <View style={styles.answers}>
        <Button variant="secondary" label={t('gallery.removal.keep')} {...choice('keep')} />
        <Button label={t('common.remove')} {...choice('remove')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  picture: { height: 200, borderRadius: radii.thumb },
  words: { alignItems: 'flex-start', gap: spacing.xs },
  answers: { flexDirection: 'row', gap: spacing.sm },
});
