import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Picture, Sheet, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { TaskReport } from '@/hooks/gallery/useItemTask';

interface Props {
  report: TaskReport;
  onClosed: (tryAgain: boolean) => void;
}

const PICTURES_PER_REASON = 8;

/** Which items failed and why, grouped by the reason. */
export function FailureSheet({ report: { name, total, failures }, onClosed }: Props) {
  const { t } = useTranslation();
  const [tryAgain, setTryAgain] = useState<boolean>();
  const reasons = [...new Set(failures.map(({ reason }) => reason))];
  return (
    <Sheet
      visible={tryAgain === undefined}
      title={t(`gallery.${name}.failed`, { count: failures.length, total })}
      onClose={() => setTryAgain(false)}
      onClosed={() => onClosed(tryAgain === true)}
      footer={<Button size="page" label={t('common.retry')} onPress={() => setTryAgain(true)} />}
    >
      {reasons.map((reason) => {
        const alike = failures.filter((failure) => failure.reason === reason);
        const unshown = alike.length - PICTURES_PER_REASON;
        return (
          <View key={reason} style={styles.group}>
            <Text>{reason}</Text>
            <View style={styles.pictures}>
              {alike.slice(0, PICTURES_PER_REASON).map(({ item }) => (
                <Picture
                  key={item.id}
                  source={item}
                  alt={t(`gallery.kinds.${item.kind}`)}
                  style={styles.picture}
                />
              ))}
              {unshown > 0 && (
                <Text variant="chip">{t('gallery.select.more', { count: unshown })}</Text>
              )}
            </View>
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  pictures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  picture: { width: 60, height: 60, borderRadius: radii.thumb },
});
