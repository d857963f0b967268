import { textLength } from '@nightlife/contract';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/hooks/theme';
import { Text } from '../basics/Text';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onChange'> {
  /** Shows a counter, in characters as a reader sees them. Typing past it is allowed, and marked. */
  limit?: number;
  /** The height of a multiline field when it is empty. */
  minHeight?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    hideLabel,
    hint,
    error,
    style,
    limit,
    minHeight = 120,
    leading,
    trailing,
    boxStyle,
    ...input
  } = props;
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const length = limit === undefined ? 0 : textLength(input.value?.trim() ?? '');
  const over = limit !== undefined && length > limit;
  // A name rarely nears its limit, so one line shows its counter only when it matters.
  const counts = limit !== undefined && (input.multiline || length > limit * 0.8);

  return (
    <Field
      {...{ label, hideLabel, hint, error, style }}
      aside={
        counts && (
          <Text variant="meta" color={over ? 'danger' : 'muted'}>
            {t('common.counter', { length, limit })}
          </Text>
        )
      }
    >
      <View
        style={[field.box, boxStyle, focused && field.focused, (!!error || over) && field.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[field.input, input.multiline && [styles.multiline, { minHeight }]]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { textAlignVertical: 'top' } });
