// The message of each issue is a translation key under `validation`.
import { z } from 'zod/v3';

import { MAX_NOTE_LENGTH } from './limits';
import { parseAmountCents } from './money';

/** Validates a form's `Values`, and converts them to `Output`. */
export type FormSchema<Output, Values> = z.ZodType<Output, z.ZodTypeDef, Values>;

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'tooLong');

/** Converts the text of an amount field to cents. */
export const amountCentsSchema = z.string().transform((text, context) => {
  const result = parseAmountCents(text);
  if (result.ok) return result.cents;
  context.addIssue({ code: 'custom', message: `amount.${result.errorCode}` });
  return z.NEVER;
});
