import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { Machine } from '../domain/types';
import { listFieldNames, type MeterFieldName } from '../domain/visit/meterFields';
import type { MeterFormValues } from '../domain/visit/meterForm';

/**
 * iOS's number pad has no return key, so the main button focuses the next empty meter field.
 * A blur changes nothing, so the button is never replaced during a press.
 */
export function useMeterFocus(form: UseFormReturn<MeterFormValues, unknown, unknown>, machine: Machine) {
  const [lastFocusedField, setLastFocusedField] = useState<MeterFieldName | null>(null);
  const fields = useWatch({
    control: form.control,
    compute: (values: MeterFormValues) =>
      listFieldNames(machine, values).map((name) => ({ name, isEmpty: values[name] === '' })),
  });
  const focusedIndex = fields.findIndex(({ name }) => name === lastFocusedField);
  const nextField =
    focusedIndex < 0 ? undefined : fields.slice(focusedIndex + 1).find(({ isEmpty }) => isEmpty);
  return { setLastFocusedField, focusNextField: nextField && (() => form.setFocus(nextField.name)) };
}
