import { normaliseMobile } from '@nightlife/contract';
import { getCountryCallingCode, isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';
import { sizes, spacing } from '@/constants/theme';
import countryNames from '@/locales/en/countries.json';
import { deviceRegion } from '@/services/format';
import { countryOf, dialled, flagOf, maskFor } from '@/utils/phoneInput';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { CountrySheet } from './CountrySheet';
import { TextField, type TextFieldProps } from './TextField';

export interface PhoneFieldProps extends Omit<TextFieldProps, 'label' | 'value' | 'onChangeText'> {
  label?: string;
  /** E.164 once the number is valid; until then, the digits so far. */
  value: string;
  onChangeText: (value: string) => void;
}

const homeCountry = deviceRegion && isSupportedCountry(deviceRegion) ? deviceRegion : 'US';

const valueOf = (digits: string, country: CountryCode) =>
  normaliseMobile(digits, country) ?? digits;

export function PhoneField({ value, onChangeText, label, ...props }: PhoneFieldProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ digits: value, country: homeCountry });
  const [choosing, setChoosing] = useState(false);
  // The form may have set another value since, such as an empty one after saving.
  const digits = valueOf(typed.digits, typed.country) === value ? typed.digits : value;
  const country = countryOf(digits) ?? typed.country;
  const code = getCountryCallingCode(country);

  function change(nextDigits: string, nextCountry: CountryCode) {
    setTyped({ digits: nextDigits, country: nextCountry });
    onChangeText(valueOf(nextDigits, nextCountry));
  }

  return (
    <>
      <TextField
        label={label ?? t('common.phone.label')}
        inputMode="tel"
        autoComplete="tel"
        {...props}
        value={formatWithMask({ text: digits, mask: maskFor(digits, country) }).masked}
        onChangeText={(text) => change(dialled(text), typed.country)}
        leading={
          <Touchable
            label={t('common.phone.country', { country: countryNames[country], code })}
            onPress={() => setChoosing(true)}
            style={styles.country}
          >
            <Text variant="button">
              {digits.startsWith('+') ? flagOf(country) : `${flagOf(country)} +${code}`}
            </Text>
            <Icon name="chevron-down" size={14} color="muted" />
          </Touchable>
        }
      />
      <CountrySheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        onChoose={(chosen) => {
          setChoosing(false);
          change(digits.startsWith(`+${code}`) ? digits.slice(code.length + 1) : digits, chosen);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
    minWidth: sizes.target,
  },
});
