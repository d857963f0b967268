import { useState } from 'react';
import { View } from 'react-native';
import { typography } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { deviceTimeZone } from '@/services/format';
import { readValue, toValue, toWallClock, zoneFor, type DateTimeFieldProps } from './dateTimeValue';
import { Field, useFieldStyles } from './Field';

export function DateTimeField(props: DateTimeFieldProps) {
  const { mode = 'datetime', value, onChange, timeZone, min, ...frame } = props;
  const field = useFieldStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const zone = zoneFor(mode, timeZone ?? deviceTimeZone());
  const shown = (text: string) => toWallClock(readValue(text, zone), mode);
  return (
    <Field {...frame}>
      <View style={[field.box, focused && field.focused, !!frame.error && field.invalid]}>
        <input
          type={mode === 'datetime' ? 'datetime-local' : mode}
          aria-label={frame.label}
          aria-invalid={!!frame.error}
          value={value ? shown(value) : ''}
          min={min && shown(min)}
          onChange={(event) => onChange(toValue(readValue(event.target.value, zone), mode))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...bare, color: colors.ink, colorScheme: scheme }}
        />
      </View>
    </Field>
  );
}

const bare = {
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: typography.post.fontFamily,
  fontSize: typography.post.fontSize,
};
