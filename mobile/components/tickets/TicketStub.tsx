import type { Ticket } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Text } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { themedStyles, useTheme } from '@/hooks/theme';
import { formatDateTime } from '@/services/format';
import { standingOf } from '@/utils/passes';
import { StandingBadge } from './StandingBadge';

/** How far the stub is tucked under the poster. */
export const TUCK = 28;

/** A code of 33 modules wants 4 clear ones on each side. */
const QUIET_SHARE = 4 / 41;

export function TicketStub({ ticket, width }: { ticket: Ticket; width: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const standing = standingOf(ticket, useNow());
  const quiet = Math.round(width * QUIET_SHARE);
  const notes = {
    valid: t('events.ticket.show'),
    used: t('events.ticket.usedAt', {
      when: ticket.usedAt && formatDateTime(ticket.usedAt, ticket.event.timeZone),
    }),
    unused: t('events.detail.ended'),
    void: t('events.ticket.cancelled'),
  };

  return (
    <View style={[styles.stub, { width }]}>
      <View
        accessible
        role="img"
        aria-label={t('events.ticket.code')}
        style={[styles.code, { padding: quiet, paddingTop: TUCK + quiet }]}
      >
        <View style={standing !== 'valid' && styles.spent}>
          <QRCode
            value={ticket.code}
            size={width - 2 * quiet}
            color={colors.black}
            backgroundColor={colors.white}
          />
        </View>
      </View>
      <View style={styles.facts} aria-live="polite">
        <View style={styles.line}>
          <Text variant="title" style={styles.type}>
            {ticket.ticketType}
          </Text>
          <StandingBadge standing={standing} />
        </View>
        <Text color="muted">{notes[standing]}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stub: { borderRadius: radii.card, backgroundColor: colors.surface, ...shadows.card },
  // Black on white in the dark scheme too: scanners need the contrast.
  code: { backgroundColor: colors.white },
  spent: { opacity: 0.55 },
  facts: {
    gap: 2,
    padding: spacing.gutter,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  type: { flex: 1 },
}));
