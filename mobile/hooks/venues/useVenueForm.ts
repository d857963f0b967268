import {
  addNights,
  newVenueSchema,
  timeZoneField,
  type Media,
  type Venue,
  type VenueChanges,
  type VenueDetail,
} from '@nightlife/contract';
import { useState } from 'react';
import * as z from 'zod';
import { showFormError, useZodForm } from '@/hooks/forms';
import { api, newIdempotencyKey } from '@/services/api';
import { patchEntity, queryClient } from '@/services/cache';
import { anyVenue, venueKey } from './useVenue';

const { minimumAge } = newVenueSchema.shape;

/** The contract's rules, with the fields that a form holds as text or as whole photos. */
const formSchema = newVenueSchema.omit({ photoIds: true }).extend({
  photos: z.custom<Media[]>(),
  timeZone: z
    .string()
    .transform((typed) => typed.trim().replaceAll(' ', '_') || undefined)
    .pipe(timeZoneField.optional()),
  minimumAge: z
    .string()
    .transform((typed) => (typed.trim() ? Number(typed) : null))
    .pipe(minimumAge.unwrap()),
});

const BLANK = {
  name: '',
  description: '',
  address: '',
  timeZone: '',
  hours: {},
  hourExceptions: [],
  temporarilyClosed: false,
  moodTags: [],
  photos: [],
  minimumAge: '',
  priceLevel: null,
  stepFree: null,
  dressCode: '',
  phone: '',
  website: '',
};

function valuesOf(venue: VenueDetail) {
  return {
    ...venue,
    minimumAge: String(venue.minimumAge ?? ''),
    // Past dates go, but for yesterday, whose opening may still be under way.
    hourExceptions: venue.hourExceptions.filter(
      ({ date }) => date >= addNights(venue.opening.night, -1),
    ),
  };
}

const bodyOf = ({ photos, ...fields }: z.output<typeof formSchema>) => ({
  ...fields,
  photoIds: photos.map(({ id }) => id),
});

/** Only what was edited is sent, so that two managers at once do not undo each other. */
function changesFrom(venue: VenueDetail, body: VenueChanges): VenueChanges {
  const before: Record<string, unknown> = { ...venue, photoIds: venue.photos.map(({ id }) => id) };
  return Object.fromEntries(
    Object.entries(body).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );
}

function showEverywhere(saved: VenueDetail) {
  queryClient.setQueryData(venueKey(saved.id), saved);
  const { name, cover } = saved;
  patchEntity<Venue>(anyVenue(saved.id), (listed) => ({ ...listed, name, cover }));
  // A venue's name, place and picture show in most lists.
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'venue' });
}

export function useVenueForm(venue: VenueDetail | undefined, onSaved: (id: string) => void) {
  const [opened] = useState(venue);
  const [idempotencyKey] = useState(newIdempotencyKey);
  const form = useZodForm(formSchema, opened ? valuesOf(opened) : BLANK);

  const save = form.handleSubmit(async (values) => {
    const body = bodyOf(values);
    try {
      const saved = await (opened
        ? api.updateVenue({ params: { id: opened.id }, body: changesFrom(opened, body) })
        : api.createVenue({ body, idempotencyKey }));
      showEverywhere(saved);
      onSaved(saved.id);
    } catch (error) {
      showFormError(form, error);
    }
  });

  return { form, save };
}

export type VenueControl = ReturnType<typeof useVenueForm>['form']['control'];
