import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { Field, TextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { deviceLocale } from '@/services/format';
import { partOrder, splitDate, withPart, type DatePart } from '@/utils/birthDate';

interface Props {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

const digits = { day: 2, month: 2, year: 4 };

const AUTOFILL = Platform.OS === 'web' ? 'bday' : 'birthdate';

/** Three short fields: people know their birthday, and typing it beats scrolling back through years. */
export function BirthDateField({ value, onChange, error }: Props) {
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);
  const parts = splitDate(value);

  function change(part: DatePart, index: number, text: string) {
    onChange(withPart(value, part, text));
    if (text.length === digits[part]) inputs.current[index + 1]?.focus();
  }

  return (
    <Field label={t('auth.dob.label')} hint={t('auth.dob.hint')} error={error}>
      <View role="group" aria-label={t('auth.dob.label')} style={styles.row}>
        {partOrder(deviceLocale).map((part, index) => (
          <TextField
            key={part}
            ref={(input) => void (inputs.current[index] = input)}
            hideLabel
            label={t(`auth.dob.${part}`)}
            placeholder={t(`auth.dob.${part}`)}
            inputMode="numeric"
            autoComplete={`${AUTOFILL}-${part}` as TextInputProps['autoComplete']}
            maxLength={digits[part]}
            value={parts[part]}
            onChangeText={(text) => change(part, index, text)}
            style={styles.part}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  part: { flex: 1 },
});
