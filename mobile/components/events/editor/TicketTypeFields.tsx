import { ticketingLimits } from '@nightlife/contract';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, SectionTitle, Text } from '@/components/ui';
import { FormDateTimeField, FormTextField } from '@/components/ui/forms';
import { radii, sizes, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { blankTicketType } from '@/utils/eventForm';
import type { EventControl } from './HostFields';

interface Props {
  control: EventControl;
  timeZone?: string;
}

export function TicketTypeFields({ control, timeZone }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fields, append, remove } = useFieldArray({ control, name: 'ticketTypes' });
  return (
    <View style={styles.section}>
      <SectionTitle title={t('events.editor.tickets')} />
      {fields.length === 0 ? (
        <Text color="muted">{t('events.editor.ticketsHint')}</Text>
      ) : (
        <FormTextField
          control={control}
          name="currency"
          label={t('events.editor.currency')}
          hint={t('events.editor.currencyHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          readOnly={fields.some((type) => type.taken > 0)}
        />
      )}
      {fields.map(({ id, taken }, index) => (
        <TypeFields
          key={id}
          control={control}
          timeZone={timeZone}
          index={index}
          taken={taken}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < ticketingLimits.typesPerEvent && (
        <Button
          variant="secondary"
          icon="add"
          label={t('events.editor.addType')}
          onPress={() =>
            append(blankTicketType, { focusName: `ticketTypes.${fields.length}.name` })
          }
        />
      )}
    </View>
  );
}

interface TypeProps extends Props {
  index: number;
  taken: number;
  onRemove: () => void;
}

function TypeFields({ control, timeZone, index, taken, onRemove }: TypeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const path = `ticketTypes.${index}` as const;
  const { field: salesEnd } = useController({ control, name: `${path}.salesEndAt` });
  const startsAt = useWatch({ control, name: 'startsAt' });
  const endsEarly = salesEnd.value !== null;
  const position = index + 1;
  const heading = t('events.editor.typeHeading', { position });

  return (
    <View role="group" aria-label={heading} style={styles.type}>
      <View style={styles.head}>
        <Text variant="name">{heading}</Text>
        {taken > 0 ? (
          <Text variant="meta">{t('events.editor.taken', { count: taken })}</Text>
        ) : (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('events.editor.removeType', { position })}
            onPress={onRemove}
          />
        )}
      </View>
      <FormTextField control={control} name={`${path}.name`} label={t('events.editor.typeName')} />
      <View style={styles.pair}>
        <View style={styles.half}>
          <FormTextField
            control={control}
            name={`${path}.priceMinor`}
            label={t('events.editor.price')}
            hint={t('events.editor.priceHint')}
            inputMode="decimal"
          />
        </View>
        <View style={styles.half}>
          <FormTextField
            control={control}
            name={`${path}.capacity`}
            label={t('events.editor.capacity')}
            inputMode="numeric"
          />
        </View>
      </View>
      {endsEarly && (
        <FormDateTimeField
          control={control}
          name={`${path}.salesEndAt`}
          label={t('events.editor.salesEnd')}
          timeZone={timeZone}
        />
      )}
      <Button
        variant="soft"
        label={t(endsEarly ? 'events.editor.sellToEnd' : 'events.editor.endSalesEarly')}
        onPress={() => salesEnd.onChange(endsEarly ? null : startsAt)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { gap: spacing.md },
  type: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.divider,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.target,
  },
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
}));
