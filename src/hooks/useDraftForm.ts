import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useRuntime } from './useRuntime';
import { useShowError } from './useShowError';
import { discardDraft, type DraftKey, loadDraft, saveDraft } from '../services/visit/drafts';

interface DraftFormOptions<Values extends FieldValues, Output> extends DraftKey {
  schema: ZodType<Output, Values>;
  /** The values of the saved record, or of an empty form. A draft takes precedence. */
  savedValues: Values;
}

/** A form whose every change is written to SQLite, so that it survives the app being killed. */
export function useDraftForm<Values extends FieldValues, Output>({
  visitId,
  formKey,
  schema,
  savedValues,
}: DraftFormOptions<Values, Output>) {
  const runtime = useRuntime();
  const showError = useShowError();
  const [draft] = useState(() => loadDraft<Values>(runtime, { visitId, formKey }));
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...savedValues, ...draft } as DefaultValues<Values>,
  });

  const { subscribe } = form;
  useEffect(() => {
    function storeValues({ values }: { values: Values }): void {
      try {
        saveDraft(runtime, { visitId, formKey }, values);
      } catch (error) {
        showError(error);
      }
    }
    return subscribe({ formState: { values: true }, callback: storeValues });
  }, [subscribe, runtime, visitId, formKey, showError]);

  const restoredUnsavedInput =
    draft !== null && JSON.stringify({ ...savedValues, ...draft }) !== JSON.stringify(savedValues);
  return {
    form,
    hasUnsavedInput: form.formState.isDirty || restoredUnsavedInput,
    discardDraft: () => discardDraft(runtime, { visitId, formKey }),
  };
}
