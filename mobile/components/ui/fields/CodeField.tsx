import { limits, toAsciiDigits } from '@nightlife/contract';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { Text } from '../basics/Text';
import { Field, useFieldStyles } from './Field';

interface Props {
  value: string;
  onChangeText: (code: string) => void;
  /** The last digit was typed, or a whole code was pasted. */
  onComplete?: (code: string) => void;
  error?: string | null;
  editable?: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** A pasted message may hold other numbers, so a run of six digits wins. */
function codeIn(text: string): string {
  const plain = toAsciiDigits(text);
  const [, whole] = new RegExp(`(?:^|\\D)(\\d{${limits.codeDigits}})(?!\\d)`).exec(plain) ?? [];
  return whole ?? plain.replace(/\D/g, '').slice(0, limits.codeDigits);
}

/** Six boxes drawn under one real input, so that paste and autofill fill them all. */
export function CodeField({
  value,
  onChangeText,
  onComplete,
  error,
  autoFocus = true,
  ...input
}: Props) {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  function change(text: string) {
    const code = codeIn(text);
    if (code === value) return;
    onChangeText(code);
    if (code.length === limits.codeDigits) onComplete?.(code);
  }

  return (
    <Field hideLabel label={t('common.code')} error={error}>
      <View>
        <View style={styles.boxes} aria-hidden>
          {Array.from({ length: limits.codeDigits }, (_, index) => (
            <View
              key={index}
              style={[
                field.box,
                styles.box,
                !!error && field.invalid,
                focused && index === value.length && field.focused,
              ]}
            >
              <Text variant="detailTitle" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('common.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          autoFocus={autoFocus}
          {...input}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[field.input, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  // iOS sends no touches to a view that is fully transparent.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.clear },
}));
