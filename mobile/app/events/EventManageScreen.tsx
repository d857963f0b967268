import { eventPhase, isOpenPhase, type NightEvent } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { briefOf, EventRow } from '@/components/events/EventRow';
import { SalesCard } from '@/components/events/manage/SalesCard';
import { ScannerGroup } from '@/components/events/manage/ScannerGroup';
import { WithEvent } from '@/components/events/WithEvent';
import { Button, EmptyState, MenuGroup, MenuRow, Notice, Screen } from '@/components/ui';
import { useNow } from '@/hooks/data';
import { useSetEventStatus } from '@/hooks/events/useEventTools';
import { confirm } from '@/services/overlays';

type Navigation = ScreenProps<'EventManage'>['navigation'];

export default function EventManageScreen({ route, navigation }: ScreenProps<'EventManage'>) {
  const { t } = useTranslation();
  const title = t('events.manage.title');
  return (
    <WithEvent id={route.params.id} title={title}>
      {(event) =>
        event.viewer.canManage ? (
          <Tools event={event} navigation={navigation} />
        ) : (
          <Screen title={title} scroll>
            <EmptyState icon="lock-closed-outline" title={t('common.errors.not_allowed')} />
          </Screen>
        )
      }
    </WithEvent>
  );
}

function Tools({ event, navigation }: { event: NightEvent; navigation: Navigation }) {
  const { t } = useTranslation();
  const { id, venueId } = event;
  const phase = eventPhase(event, useNow());
  const setStatus = useSetEventStatus(id);
  const looksUntaken =
    event.rsvpCount === 0 && event.ticketTypes.every((type) => type.remaining === type.capacity);

  async function askToCancel() {
    const sure = await confirm({
      title: t('events.manage.cancelTitle'),
      body: t('events.manage.cancelBody'),
      confirmLabel: t('events.manage.cancel'),
      cancelLabel: t('events.manage.keep'),
      destructive: true,
    });
    if (sure) setStatus.mutate('cancelled');
  }

  return (
    <Screen
      title={t('events.manage.title')}
      scroll
      footer={
        phase === 'draft' && (
          <Button
            size="page"
            label={t('events.editor.publish')}
            busy={setStatus.isPending}
            onPress={() => setStatus.mutate('published')}
          />
        )
      }
    >
      <EventRow
        event={briefOf(event)}
        showsPhase
        onPress={() => navigation.navigate('Event', { id })}
      />
      {phase === 'draft' && <Notice tone="warning" text={t('events.detail.draft')} />}
      {phase === 'cancelled' && <Notice tone="danger" text={t('events.detail.cancelled')} />}
      {phase !== 'draft' && <SalesCard event={event} />}
      <MenuGroup>
        {phase !== 'cancelled' && (
          <MenuRow
            icon="create-outline"
            label={t('events.manage.edit')}
            onPress={() => navigation.navigate('EventEditor', { id })}
          />
        )}
        {(phase === 'on_now' || phase === 'ended') && (
          <MenuRow
            icon="cloud-upload-outline"
            label={t('events.manage.upload')}
            onPress={() => navigation.navigate('GalleryUpload', { eventId: id })}
          />
        )}
        {isOpenPhase(phase) && (
          <MenuRow
            icon="megaphone-outline"
            label={t('events.manage.post')}
            onPress={() => navigation.navigate('Compose', { eventId: id, venueId })}
          />
        )}
        <MenuRow
          icon="copy-outline"
          label={t('events.manage.duplicate')}
          onPress={() => navigation.navigate('EventEditor', { copyOf: id })}
        />
      </MenuGroup>
      <ScannerGroup eventId={id} />
      {phase !== 'cancelled' && phase !== 'ended' && (
        <MenuGroup>
          {phase === 'upcoming' && looksUntaken && (
            <MenuRow
              icon="eye-off-outline"
              label={t('events.manage.unpublish')}
              trailing={null}
              disabled={setStatus.isPending}
              onPress={() => setStatus.mutate('draft')}
            />
          )}
          <MenuRow
            destructive
            icon="close-circle-outline"
            label={t('events.manage.cancel')}
            disabled={setStatus.isPending}
            onPress={() => void askToCancel()}
          />
        </MenuGroup>
      )}
    </Screen>
  );
}
