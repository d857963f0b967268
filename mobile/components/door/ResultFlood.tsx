import type { Verdict } from '@nightlife/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Text, type IconName } from '@/components/ui';
import { spacing, type ColorName } from '@/constants/theme';
import type { DoorState } from '@/hooks/door/useDoor';
import { useTheme } from '@/hooks/theme';
import { ApiError } from '@/services/api';
import { errorMessage } from '@/services/errorMessages';
import { formatDateTime } from '@/services/format';
import { i18n } from '@/services/i18n';
import { resultLooks } from './resultLooks';

type Result = Extract<DoorState, { step: 'answered' | 'unanswered' }>;

interface Look {
  fill: ColorName;
  icon: IconName;
  title: string;
  ticketType?: string;
  detail?: string;
}

function detailOf({ result, reason, firstScannedAt }: Verdict, timeZone?: string) {
  if (reason) return i18n.t(`events.door.reason.${reason}`);
  if (result === 'wrong_event') return i18n.t('events.door.wrongEventBody');
  if (!firstScannedAt) return undefined;
  return i18n.t('events.door.firstScanned', { when: formatDateTime(firstScannedAt, timeZone) });
}

function lookOf(state: Result, timeZone?: string): Look {
  if (state.step === 'answered') {
    const { verdict } = state;
    return {
      ...resultLooks[verdict.result],
      title: i18n.t(`events.door.result.${verdict.result}`),
      ticketType: verdict.ticketType,
      detail: detailOf(verdict, timeZone),
    };
  }
  const refused = state.error instanceof ApiError && !state.error.isTransient;
  return {
    fill: 'plum',
    icon: 'cloud-offline',
    title: i18n.t('events.door.noConnection'),
    detail: refused ? errorMessage(state.error) : i18n.t('events.door.noConnectionBody'),
  };
}

interface Props {
  state: Result;
  timeZone?: string;
  onRetry: () => void;
  onNext: () => void;
}

/** Covers the scanner with one colour that reads at arm's length. */
export function ResultFlood({ state, timeZone, onRetry, onNext }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { fill, icon, title, ticketType, detail } = lookOf(state, timeZone);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View
      role="alert"
      accessibilityViewIsModal
      style={[
        styles.flood,
        { backgroundColor: colors[fill], paddingTop: top, paddingBottom: bottom + spacing.gutter },
      ]}
    >
      <ScrollView contentContainerStyle={styles.words}>
        <Icon name={icon} size={128} color="white" />
        <Text variant="statistic" color="white" align="center" role="heading">
          {title}
        </Text>
        {!!ticketType && (
          <Text variant="detailTitle" color="white" align="center">
            {ticketType}
          </Text>
        )}
        {!!detail && (
          <Text variant="post" color="white" align="center">
            {detail}
          </Text>
        )}
      </ScrollView>
      {state.step === 'unanswered' && (
        <Button size="page" label={t('common.retry')} onPress={onRetry} />
      )}
      <Button
        size="page"
        variant={state.step === 'unanswered' ? 'frosted' : 'primary'}
        label={t('events.door.next')}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  flood: { position: 'absolute', inset: 0, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  words: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
