import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';

import { useShowError } from './useShowError';
import type { FormSchema } from '../domain/fieldSchemas';

/** A form that passes every change to `saveValues`, and shows a failure to the user. */
export function useAutosavedForm<Values extends FieldValues, Output>(
  schema: FormSchema<Output, Values>,
  initialValues: Values,
  saveValues: (values: Values) => void,
) {
  const showError = useShowError();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });

  const handleChange = useEffectEvent((values: Values) => {
    try {
      saveValues(values);
    } catch (error) {
      showError(error);
    }
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [subscribe],
  );
  return form;
}
