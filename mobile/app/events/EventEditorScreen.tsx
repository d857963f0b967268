import type { NightEvent } from '@nightlife/contract';
import { getLocales } from 'expo-localization';
import type { ScreenProps } from '@/app/navigation/params';
import { EventEditor } from '@/components/events/editor/EventEditor';
import { WithEvent } from '@/components/events/WithEvent';
import { useNow } from '@/hooks/data';
import { useGoBack } from '@/hooks/useGoBack';
import { blankEventForm, formOfCopy, formOfEvent } from '@/utils/eventForm';

const usualCurrency = getLocales()[0].currencyCode ?? 'USD';

export default function EventEditorScreen({ route, navigation }: ScreenProps<'EventEditor'>) {
  const { id, copyOf, ...hosts } = route.params ?? {};
  const goBack = useGoBack();
  const now = useNow();
  const openTools = (event: NightEvent) => navigation.replace('EventManage', { id: event.id });
  const sourceId = id ?? copyOf;

  if (!sourceId) {
    return <EventEditor initial={blankEventForm(hosts, usualCurrency)} onSaved={openTools} />;
  }
  return (
    <WithEvent id={sourceId} fresh>
      {(event) =>
        id ? (
          <EventEditor
            initial={formOfEvent(event, usualCurrency)}
            editing={event}
            source={event}
            onSaved={goBack}
          />
        ) : (
          <EventEditor
            initial={formOfCopy(event, usualCurrency, now)}
            source={event}
            onSaved={openTools}
          />
        )
      }
    </WithEvent>
  );
}
