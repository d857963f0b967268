import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { hasCode } from '@/services/api';
import { showError } from '@/services/errorMessages';

/** A form checked by one of the contract's schemas, so that it refuses what the server would. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}

/** Puts the server's problems beside their fields, and says anything else in a toast. */
export function showFormError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  const problems = Object.entries(
    hasCode(error, 'invalid_input') ? (error.details.fields ?? {}) : {},
  );
  const placed = problems.filter(([path]) => get(form.getValues(), path) !== undefined);
  placed.forEach(([path, message], index) =>
    form.setError(path as Path<Input>, { message }, { shouldFocus: index === 0 }),
  );
  if (placed.length === 0) showError(error);
}
