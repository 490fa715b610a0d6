import { z } from 'zod';

import { amountCentsSchema, noteSchema } from '../fieldSchemas';

export const handOverFormSchema = z
  .object({
    openingFloat: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(amountCentsSchema),
    countedCash: amountCentsSchema,
    note: noteSchema,
  })
  .transform(({ openingFloat, countedCash, note }) => ({
    openingFloatCents: openingFloat,
    countedCashCents: countedCash,
    note,
  }));

export type HandOverFormValues = z.input<typeof handOverFormSchema>;
export type HandOverInput = z.output<typeof handOverFormSchema>;

export const EMPTY_HAND_OVER_FORM: HandOverFormValues = { openingFloat: '', countedCash: '', note: '' };
