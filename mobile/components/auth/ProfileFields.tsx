import { limits } from '@nightlife/contract';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { FormTextField } from '@/components/ui/forms';
import { sizes } from '@/constants/theme';
import type { ProfileValues } from '@/hooks/auth/profileForm';
import { problemMessage } from '@/services/errorMessages';
import { BirthDateField } from './BirthDateField';

interface Props {
  onReadTerms: () => void;
  /** The mobile number's field, where it is still to be asked. */
  children?: ReactNode;
}

/** What a new account needs. It goes inside a FormProvider. */
export function ProfileFields({ onReadTerms, children }: Props) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ProfileValues>();
  const { field: dob, fieldState } = useController({ control, name: 'dob' });
  const dobProblem = fieldState.error?.message;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.name')}
        limit={limits.nameLength}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {children}
      <BirthDateField
        value={dob.value}
        onChange={dob.onChange}
        error={dobProblem && problemMessage(dobProblem)}
      />
      <View>
        <Text color="muted">{t('auth.terms.notice')}</Text>
        <Touchable role="link" onPress={onReadTerms} style={styles.link}>
          <Text variant="chip" color="accent">
            {t('auth.terms.read')}
          </Text>
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: sizes.target },
});
