import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { Machine } from '../domain/types';
import { listFieldNames, type MeterFieldName } from '../domain/visit/meterFields';
import type { MeterFormValues } from '../domain/visit/meterForm';

/** iOS's number pad has no return key, so the main button moves on while a later meter field is empty. */
export function useMeterFocus(form: UseFormReturn<MeterFormValues, unknown, unknown>, machine: Machine) {
  const [focusedField, setFocusedField] = useState<MeterFieldName | null>(null);
  const fields = useWatch({
    control: form.control,
    compute: (values: MeterFormValues) =>
      listFieldNames(machine, values).map((name) => ({ name, isEmpty: values[name] === '' })),
  });
  const focusedIndex = fields.findIndex(({ name }) => name === focusedField);
  const nextField =
    focusedIndex < 0 ? undefined : fields.slice(focusedIndex + 1).find(({ isEmpty }) => isEmpty);
  return { setFocusedField, focusNextField: nextField && (() => form.setFocus(nextField.name)) };
}
