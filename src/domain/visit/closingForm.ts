import { z } from 'zod/v3';

import { noteSchema } from '../fieldSchemas';
import { MAX_REFERENCE_LENGTH } from '../limits';
import { parseAmountCents, parseValidCents } from '../money';
import { calculateTotals } from '../settlement';
import type { Totals } from '../types';
import { buildVisitFigures, type ClosingInput } from './closing';
import { serializeSettlement } from './signature';
import type { Visit } from './types';

export const PAYMENT_DIRECTIONS = ['fromVenue', 'toVenue'] as const;
export const DEBT_TYPES = ['debt', 'credit'] as const;

/** A repayment pays down the venue's debt, so it never goes to the venue. */
export const PAYMENT_METHODS_BY_DIRECTION = {
  fromVenue: ['cash', 'cheque', 'transfer', 'repayment'],
  toVenue: ['cash', 'cheque', 'transfer'],
} as const;

const paymentSchema = z.object({
  paymentId: z.string(), // useFieldArray reserves `id`.
  method: z.enum(PAYMENT_METHODS_BY_DIRECTION.fromVenue),
  direction: z.enum(PAYMENT_DIRECTIONS),
  amount: z.string(),
  reference: z.string().trim().max(MAX_REFERENCE_LENGTH, 'tooLong'),
});

/** Decimal pads have no minus key, so `type` holds the sign. */
const debtSchema = z.object({ amount: z.string(), type: z.enum(DEBT_TYPES) });

const valuesSchema = z.object({
  discount: z.string().trim(),
  payments: z.array(paymentSchema),
  /** Null while the residual debt follows the payments. */
  editedDebt: debtSchema.nullable(),
  /** The adjustment of a rejected revision. It applies while `editedDebt` is null. */
  previousAdjustmentCents: z.number(),
  adjustmentReason: noteSchema,
  /** `signedFigures` is the result of `serializeFigures` at the time of signing. */
  signature: z.object({ svgPath: z.string(), signedFigures: z.string() }).nullable(),
  /** True after a changed figure cleared the signature. */
  wasSignatureCleared: z.boolean(),
});

export type PaymentFormValues = z.input<typeof paymentSchema>;
export type DebtFormValues = z.input<typeof debtSchema>;
export type ClosingFormValues = z.input<typeof valuesSchema>;

/** Empty for an open visit. A rejected visit starts from its last submission, unsigned. */
export function getClosingFormValues(
  { submission }: Visit,
  formatAmount: (cents: number) => string,
): ClosingFormValues {
  return {
    discount: submission?.discountCents ? formatAmount(submission.discountCents) : '',
    payments: (submission?.payments ?? []).map((payment) => ({
      paymentId: payment.id,
      method: payment.method,
      direction: payment.direction ?? 'fromVenue',
      amount: formatAmount(payment.amountCents),
      reference: payment.reference ?? '',
    })),
    editedDebt: null,
    previousAdjustmentCents: submission?.totals.debtAdjustmentCents ?? 0,
    adjustmentReason: submission?.debtAdjustmentReason ?? '',
    signature: null,
    wasSignatureCleared: false,
  };
}

export function createClosingFormSchema(visit: Visit) {
  return valuesSchema.superRefine(validateAmounts).transform((values, context) => {
    const closing = buildClosingInput(visit, values);
    if (closing.debtAdjustmentReason === '') {
      context.addIssue({ code: 'custom', path: ['adjustmentReason'], message: 'adjustmentReasonRequired' });
    }
    return closing;
  });
}

/** An invalid amount counts as not entered, so that the totals can follow each keystroke. */
export function buildClosingInput(visit: Visit, values: ClosingFormValues): ClosingInput {
  const discountCents = parseValidCents(values.discount) ?? 0;
  const payments = values.payments.map(({ paymentId, method, direction, amount, reference }) => ({
    id: paymentId,
    method,
    direction,
    amountCents: parseValidCents(amount) ?? 0,
    reference,
  }));
  const figures = buildVisitFigures(visit);
  const { amountDueCents, paidCents } = calculateTotals({
    ...figures,
    discountCents,
    payments,
    newResidualDebtCents: 0,
  });
  const unpaidCents = amountDueCents - paidCents;
  const newResidualDebtCents = parseEditedDebtCents(values) ?? unpaidCents + values.previousAdjustmentCents;

  const closing = {
    discountCents,
    payments,
    newResidualDebtCents,
    ...(newResidualDebtCents !== unpaidCents && { debtAdjustmentReason: values.adjustmentReason }),
  };
  const { signature } = values;
  const isSigned =
    signature !== null && signature.signedFigures === serializeSettlement({ figures, closing });
  return isSigned ? { ...closing, signatureSvgPath: signature.svgPath } : closing;
}

/**
 * The payment that leaves only this visit's loans as debt: negative when it goes to the venue, and 0
 * once the payments reach it.
 */
export function calculateSuggestedPaymentCents({ amountDueCents, loansCents, paidCents }: Totals): number {
  const remainingCents = amountDueCents - loansCents - paidCents;
  return amountDueCents < 0 ? Math.min(remainingCents, 0) : Math.max(remainingCents, 0);
}

function validateAmounts(values: ClosingFormValues, context: z.RefinementCtx): void {
  function validateAmount(text: string, path: (string | number)[]): void {
    const result = parseAmountCents(text);
    if (!result.ok) context.addIssue({ code: 'custom', path, message: `amount.${result.errorCode}` });
  }

  if (values.discount !== '') validateAmount(values.discount, ['discount']);
  values.payments.forEach(({ amount }, index) => validateAmount(amount, ['payments', index, 'amount']));
  if (values.editedDebt) validateAmount(values.editedDebt.amount, ['editedDebt']);
}

function parseEditedDebtCents({ editedDebt }: ClosingFormValues): number | null {
  const cents = editedDebt && parseValidCents(editedDebt.amount);
  return cents && editedDebt?.type === 'credit' ? -cents : cents;
}
