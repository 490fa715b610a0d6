import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAutosavedForm } from './useAutosavedForm';
import { useRuntime } from './useRuntime';
import type { FormSchema } from '../domain/fieldSchemas';
import { hasSameJson } from '../domain/json';
import { discardDraft, type DraftKey, loadDraft, saveDraft } from '../services/visit/drafts';

interface DraftFormOptions<Values extends FieldValues, Output> extends DraftKey {
  schema: FormSchema<Output, Values>;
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
  const [draft] = useState(() => loadDraft<Values>(runtime, { visitId, formKey }));
  const initialValues = { ...savedValues, ...draft };
  const form = useAutosavedForm(schema, initialValues, (values) =>
    saveDraft(runtime, { visitId, formKey }, values),
  );

  const hasRestoredInput = !hasSameJson(initialValues, savedValues);
  return {
    form,
    hasUnsavedInput: form.formState.isDirty || hasRestoredInput,
    discardDraft: () => discardDraft(runtime, { visitId, formKey }),
  };
}
