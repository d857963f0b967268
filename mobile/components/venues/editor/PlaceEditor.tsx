import { limits, type Position } from '@nightlife/contract';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Field, Notice, SectionTitle } from '@/components/ui';
import { FormTextField } from '@/components/ui/forms';
import type { VenueControl } from '@/hooks/venues/useVenueForm';
import { joinFacts } from '@/services/venueWords';
import { formatCoordinates } from '@/utils/coordinates';
import { PinSheet } from './PinSheet';

export function PlaceEditor({ control }: { control: VenueControl }) {
  const { t } = useTranslation();
  const address = useWatch({ control, name: 'address' });
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  const pin = lat.field.value === undefined ? null : { lat: lat.field.value, lng: lng.field.value };
  const [pinnedAddress, setPinnedAddress] = useState(address);
  const [placing, setPlacing] = useState(false);

  function confirm(position: Position) {
    lat.field.onChange(position.lat);
    lng.field.onChange(position.lng);
    setPinnedAddress(address);
    setPlacing(false);
  }

  return (
    <>
      <SectionTitle title={t('venues.editor.where')} />
      <FormTextField
        control={control}
        name="address"
        label={t('venues.editor.address')}
        limit={limits.addressLength}
        autoComplete="street-address"
      />
      <Field
        label={t('venues.editor.pin')}
        hint={joinFacts(pin && formatCoordinates(pin), t('venues.editor.pinHint'))}
        error={lat.fieldState.error && t('venues.editor.pinMissing')}
      >
        {pin && !!pinnedAddress && address !== pinnedAddress && (
          <Notice tone="warning" text={t('venues.editor.pinStale')} />
        )}
        <Button
          size="page"
          variant="soft"
          icon={pin ? 'checkmark-circle' : 'location-outline'}
          iconColor={pin ? 'success' : 'ink'}
          label={t(pin ? 'venues.editor.movePin' : 'venues.editor.placePin')}
          onPress={() => setPlacing(true)}
        />
      </Field>
      <FormTextField
        control={control}
        name="timeZone"
        label={t('venues.editor.timeZone')}
        hint={t('venues.editor.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PinSheet
        {...{ address, pin }}
        visible={placing}
        onConfirm={confirm}
        onClose={() => setPlacing(false)}
      />
    </>
  );
}
