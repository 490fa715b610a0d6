import { useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';

import { useFormatter } from './useFormatter';
import { useRuntime } from './useRuntime';
import { calculateTotals } from '../domain/settlement';
import type { Totals } from '../domain/types';
import { buildSettlementInput, type ClosingInput } from '../domain/visit/closing';
import {
  buildClosingInput,
  calculateSuggestedPaymentCents,
  type ClosingFormValues,
  type PaymentFormValues,
} from '../domain/visit/closingForm';
import type { Visit } from '../domain/visit/types';

export type ClosingForm = UseFormReturn<ClosingFormValues, unknown, ClosingInput>;
export type PaymentLines = ReturnType<typeof usePaymentLines>;

export function usePaymentLines(visit: Visit, form: ClosingForm) {
  const { adapters } = useRuntime();
  const { formatAmountInput } = useFormatter();
  const { fields, append, update, remove } = useFieldArray({ control: form.control, name: 'payments' });
  const [expandedPaymentId, expandPayment] = useState<string | null>(null);

  // Reads the form and not the last render, so that a double tap adds the suggested payment once.
  function calculateCurrentTotals(): Totals {
    return calculateTotals(buildSettlementInput(visit, buildClosingInput(visit, form.getValues())));
  }

  function createCashPayment({ amountDueCents }: Totals, amount: string): PaymentFormValues {
    const direction = amountDueCents < 0 ? 'toVenue' : 'fromVenue';
    return { paymentId: adapters.createUuid(), method: 'cash', direction, amount, reference: '' };
  }

  // A second empty line would only block Confirm, so a double tap adds one.
  function addEmptyPayment(): void {
    const emptyIndex = form.getValues('payments').findIndex(({ amount }) => amount === '');
    if (emptyIndex >= 0) return form.setFocus(`payments.${emptyIndex}.amount`);
    const payment = createCashPayment(calculateCurrentTotals(), '');
    append(payment, { focusName: `payments.${fields.length}.amount` });
    expandPayment(payment.paymentId);
  }

  // Fills a cash line that has no amount, which would otherwise block Confirm.
  function addSuggestedPayment(): void {
    const totals = calculateCurrentTotals();
    const suggestedCents = calculateSuggestedPaymentCents(totals);
    if (suggestedCents === 0) return;
    const payment = createCashPayment(totals, formatAmountInput(Math.abs(suggestedCents)));
    const payments = form.getValues('payments');
    const emptyPayment = payments.find(({ method, amount }) => method === 'cash' && amount === '');
    if (emptyPayment)
      update(payments.indexOf(emptyPayment), { ...payment, reference: emptyPayment.reference });
    else append(payment, { shouldFocus: false });
    expandPayment(null);
    adapters.playHaptic('success');
  }

  return {
    fields,
    expandedPaymentId,
    expandPayment,
    addEmptyPayment,
    addSuggestedPayment,
    removePayment: remove,
  };
}
