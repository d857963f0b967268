import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { Notice, Pending, Screen } from '@/components/ui';
import { VenueForm } from '@/components/venues/editor/VenueForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useVenueQuery } from '@/hooks/venues/useVenue';
import { showToast } from '@/services/overlays';

export default function VenueEditorScreen({ route, navigation }: ScreenProps<'VenueEditor'>) {
  const id = route.params?.id;
  if (id) return <ExistingVenue id={id} />;
  return <VenueForm onSaved={(created) => navigation.replace('Venue', { id: created })} />;
}

function ExistingVenue({ id }: { id: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = useVenueQuery(id);
  const venue = query.data;
  // The form keeps the copy that it opens with, so it waits for a refresh that is under way.
  const [settled, setSettled] = useState(false);
  if (!settled && !query.isFetching) setSettled(true);

  if (!venue?.viewer.canManage || !settled) {
    return (
      <Screen title={t('venues.manage.edit')} leave="close" scroll>
        {venue && settled ? <Notice text={t('errors.not_allowed')} /> : <Pending query={query} />}
      </Screen>
    );
  }
  return (
    <VenueForm
      venue={venue}
      onSaved={() => {
        showToast(t('venues.editor.saved'));
        goBack();
      }}
    />
  );
}
