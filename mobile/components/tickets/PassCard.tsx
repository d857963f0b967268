import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventPicture } from '@/components/events/EventPicture';
import { Icon, Text, Touchable } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { themedStyles } from '@/hooks/theme';
import { whenText } from '@/services/events/wording';
import { countByType, type Pass } from '@/utils/passes';
import { StandingBadge } from './StandingBadge';

export function PassCard({ pass: { first, tickets, standing } }: { pass: Pass }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const { event } = first;
  return (
    <Touchable onPress={() => navigation.navigate('Ticket', { id: first.id })} style={styles.card}>
      <EventPicture picture={event.picture} style={styles.strip} />
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="title" numberOfLines={2} align="left">
            {event.title}
          </Text>
          <Text align="left">{whenText(event, now)}</Text>
          <Text color="muted" numberOfLines={1} align="left">
            {event.venueName}
          </Text>
          {countByType(tickets).map((line) => (
            <Text key={line.name} variant="chip" align="left">
              {t('events.checkout.line', line)}
            </Text>
          ))}
        </View>
        <Icon name={standing === 'valid' ? 'qr-code' : 'chevron-forward'} size={24} />
      </View>
      <View style={styles.badge}>
        <StandingBadge standing={standing} />
      </View>
    </Touchable>
  );
}

const STRIP_HEIGHT = 84;

const useStyles = themedStyles(({ colors }) => ({
  card: { borderRadius: radii.panel, backgroundColor: colors.surface, ...shadows.card },
  strip: {
    height: STRIP_HEIGHT,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  words: { flex: 1, gap: 2 },
  badge: { position: 'absolute', top: STRIP_HEIGHT - 13, right: spacing.lg },
}));
