// The message of each issue is a translation key under `validation`.
import { z } from 'zod';

import { MAX_NOTE_LENGTH } from './limits';
import { parseAmountCents } from './money';

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'tooLong');

/** Converts the text of an amount field to cents. */
export const amountCentsSchema = z.string().transform((text, context) => {
  const result = parseAmountCents(text);
  if (result.ok) return result.cents;
  context.addIssue({ code: 'custom', message: `amount.${result.errorCode}` });
  return z.NEVER;
});
