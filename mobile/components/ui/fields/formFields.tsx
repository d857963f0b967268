import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { problemMessage } from '@/services/errorMessages';
import { DateTimeField } from './DateTimeField';
import type { DateTimeFieldProps } from './dateTimeValue';
import { PhoneField, type PhoneFieldProps } from './PhoneField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText'>;

function useBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  const problem = fieldState.error?.message;
  return {
    value: String(field.value ?? ''),
    error: problem && problemMessage(problem),
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    ref: field.ref,
  };
}

export function FormTextField<Values extends FieldValues, Output>(
  props: Bound<TextFieldProps, Values, Output>,
) {
  const { control, name, ...rest } = props;
  return <TextField {...useBinding({ control, name })} {...rest} />;
}

export function FormPhoneField<Values extends FieldValues, Output>(
  props: Bound<PhoneFieldProps, Values, Output>,
) {
  const { control, name, ...rest } = props;
  return <PhoneField {...useBinding({ control, name })} {...rest} />;
}

export function FormDateTimeField<Values extends FieldValues, Output>(
  props: Bound<DateTimeFieldProps, Values, Output>,
) {
  const { control, name, ...rest } = props;
  const { value, error, onChangeText } = useBinding({ control, name });
  return <DateTimeField value={value} error={error} onChange={onChangeText} {...rest} />;
}
