import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { AdmittedCount } from '@/components/door/AdmittedCount';
import { ResultFlood } from '@/components/door/ResultFlood';
import { Viewfinder } from '@/components/door/Viewfinder';
import { Button, DarkScope, Notice, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOnline } from '@/hooks/data';
import { useDoor } from '@/hooks/door/useDoor';
import { useScans } from '@/hooks/door/useScans';
import { useEvent } from '@/hooks/events/useEvent';
import { useInFront } from '@/hooks/tickets/useInFront';
import { errorMessage } from '@/services/errorMessages';

export default function ScannerScreen({ route, navigation }: ScreenProps<'Scanner'>) {
  const { eventId } = route.params;
  return (
    <DarkScope>
      <Scanner
        key={eventId}
        eventId={eventId}
        onActivity={() => navigation.navigate('ScanActivity', { eventId })}
      />
    </DarkScope>
  );
}

/** A browser or a phone that is saving power may refuse, and then simply dims as usual. */
function stayAwake() {
  const ignore = () => undefined;
  const activated = activateKeepAwakeAsync('door');
  activated.catch(ignore);
  return () => void activated.then(() => deactivateKeepAwake('door')).catch(ignore);
}

function Scanner({ eventId, onActivity }: { eventId: string; onActivity: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const inFront = useInFront();
  const event = useEvent(eventId).data;
  const { admittedCount, query } = useScans(eventId, { live: inFront });
  const { state, see, retry, clear } = useDoor(eventId);
  const [torch, setTorch] = useState(false);
  useEffect(() => (inFront ? stayAwake() : undefined), [inFront]);

  const result = state.step === 'answered' || state.step === 'unanswered' ? state : null;
  const trouble = online ? query.error && errorMessage(query.error) : t('events.door.noConnection');

  return (
    <>
      <View style={styles.fill} aria-hidden={!!result}>
        <Screen
          title={event?.title ?? t('events.door.title')}
          background="night"
          offlineBanner={false}
          scroll
        >
          <AdmittedCount count={admittedCount} />
          {!!trouble && <Notice tone="danger" text={trouble} />}
          <Viewfinder
            inFront={inFront}
            torch={torch}
            checking={state.step === 'checking'}
            onCode={see}
          />
          <View style={styles.tools}>
            <Button
              grow
              size="page"
              variant={torch ? 'primary' : 'secondary'}
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              label={t('events.door.torch')}
              selected={torch}
              onPress={() => setTorch(!torch)}
            />
            <Button
              grow
              size="page"
              variant="secondary"
              icon="list-outline"
              label={t('events.door.activity')}
              onPress={onActivity}
            />
          </View>
        </Screen>
      </View>
      {result && (
        <ResultFlood state={result} timeZone={event?.timeZone} onRetry={retry} onNext={clear} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: { flexDirection: 'row', gap: spacing.md, marginTop: 'auto' },
});
