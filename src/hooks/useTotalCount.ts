import { CommonActions } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAction } from './useAction';
import { useDraftForm } from './useDraftForm';
import { useFormatter } from './useFormatter';
import { usePaymentLines } from './usePaymentLines';
import { useRuntime } from './useRuntime';
import { useSignature } from './useSignature';
import { useTransitionGuard } from './useTransitionGuard';
import { buildStatement } from '../domain/statement';
import { buildSettlementInput, type ClosingInput } from '../domain/visit/closing';
import {
  buildClosingInput,
  calculateSuggestedPaymentCents,
  type ClosingFormValues,
  createClosingFormSchema,
  getClosingFormValues,
} from '../domain/visit/closingForm';
import type { Visit } from '../domain/visit/types';
import { useRootNavigation } from '../navigation/types';
import { closeVisit } from '../services/visit/closing';

/** Going back keeps the draft, so this form has no leave guard. */
export function useTotalCount(visit: Visit) {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const isInTransition = useTransitionGuard();
  const [isNoPaymentDialogOpen, setIsNoPaymentDialogOpen] = useState(false);
  const { form } = useDraftForm({
    visitId: visit.id,
    formKey: 'totalCount',
    schema: useMemo(() => createClosingFormSchema(visit), [visit]),
    savedValues: getClosingFormValues(visit, useFormatter().formatAmountInput),
  });
  const values = useWatch({ control: form.control }) as ClosingFormValues;
  const draftClosing = buildClosingInput(visit, values);
  const statement = buildStatement({ ...buildSettlementInput(visit, draftClosing), kind: visit.kind });
  const signature = useSignature(visit, form, draftClosing);

  function closeAndOpenReceipt(closing: ClosingInput): void {
    closeVisit(runtime, visit.id, {
      ...closing,
      expectedAmountDueCents: statement.totals.amountDueCents,
      signedFigures: values.signature?.signedFigures,
    });
    runtime.adapters.playHaptic('success');
    // Only the tabs stay under Receipt, so going back cannot reach an editing screen.
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'Receipt', params: { visitId: visit.id } }],
      }),
    );
  }

  function closeUnlessUnpaid(closing: ClosingInput): void {
    const isUnpaid = closing.payments.length === 0 && calculateSuggestedPaymentCents(statement.totals) !== 0;
    if (isUnpaid && statement.hasProfitSharing) setIsNoPaymentDialogOpen(true);
    else closeAndOpenReceipt(closing);
  }

  const submitForm = useAction((onValid: (closing: ClosingInput) => void) => {
    setIsNoPaymentDialogOpen(false);
    // An invalid field scrolls into view when it gains the focus, so it must not have the focus already.
    Keyboard.dismiss();
    return form.handleSubmit(onValid, () => runtime.adapters.playHaptic('warning'))();
  }).run;

  // Confirm is at the same position as the buttons that open this screen.
  function confirmClose(): void {
    if (!isInTransition()) void submitForm(closeUnlessUnpaid);
  }

  return {
    form,
    statement,
    // A discount in the draft stays editable after the reading that it went with is deleted.
    hasDiscountField: statement.hasProfitSharing || Boolean(form.formState.defaultValues?.discount),
    paymentLines: usePaymentLines(visit, form),
    draftClosing,
    signature,
    requestSignature: () => submitForm(signature.startSigning),
    confirmClose,
    isNoPaymentDialogOpen,
    closeWithoutPayment: () => submitForm(closeAndOpenReceipt),
    cancelClose: () => setIsNoPaymentDialogOpen(false),
  };
}
