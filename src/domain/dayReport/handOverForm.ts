import { z } from 'zod/v3';

import { cashCountSchema, EMPTY_CASH_COUNT } from '../cashCount';
import { amountCentsSchema, noteSchema } from '../fieldSchemas';

export const handOverFormSchema = z
  .object({
    openingFloat: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(amountCentsSchema),
    countedCash: cashCountSchema.pipe(z.number({ message: 'amount.required' })),
    note: noteSchema,
  })
  .transform(({ openingFloat, countedCash, note }) => ({
    openingFloatCents: openingFloat,
    countedCashCents: countedCash,
    note,
  }));

export type HandOverFormValues = z.input<typeof handOverFormSchema>;
export type HandOverInput = z.output<typeof handOverFormSchema>;

export const EMPTY_HAND_OVER_FORM: HandOverFormValues = {
  openingFloat: '',
  countedCash: EMPTY_CASH_COUNT,
  note: '',
};
