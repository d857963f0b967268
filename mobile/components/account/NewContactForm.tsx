import { emailField, mobileField, type ContactKind } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Text } from '@/components/ui';
import { FormPhoneField, FormScreen, FormTextField } from '@/components/ui/forms';
import { useContactCode } from '@/hooks/account/useAccountChanges';
import { useZodForm } from '@/hooks/forms';
import { errorMessage } from '@/services/errorMessages';
import { displayContact } from '@/utils/displayContact';

interface Props {
  kind: ContactKind;
  current: string;
  /** What was typed before, when the user comes back to correct it. */
  initial: string;
  onSent: (value: string) => void;
}

const schemaFor = (kind: ContactKind, current: string) =>
  z.object({
    value: (kind === 'email' ? emailField : mobileField).refine(
      (value) => value !== current,
      'unchanged',
    ),
  });

export function NewContactForm({ kind, current, initial, onSent }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(schemaFor(kind, current), { value: initial });
  const sendCode = useContactCode(kind);
  const submit = form.handleSubmit(({ value }) =>
    sendCode.mutate(value, { onSuccess: () => onSent(value) }),
  );
  const field = {
    control: form.control,
    name: 'value' as const,
    label: t(`accounts.contact.${kind}.field`),
    autoFocus: true,
    onSubmitEditing: () => void submit(),
  };

  return (
    <FormScreen
      title={t(`accounts.contact.${kind}.title`)}
      leave="back"
      dirty={form.formState.isDirty}
      error={sendCode.error && errorMessage(sendCode.error)}
      submit={{
        label: t('accounts.contact.send'),
        busy: sendCode.isPending,
        onPress: () => void submit(),
      }}
    >
      <Text>{t(`accounts.contact.${kind}.intro`, { current: displayContact(kind, current) })}</Text>
      {kind === 'email' ? (
        <FormTextField
          {...field}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <FormPhoneField {...field} />
      )}
    </FormScreen>
  );
}
