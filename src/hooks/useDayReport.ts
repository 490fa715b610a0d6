import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAction } from './useAction';
import { useAutosavedForm } from './useAutosavedForm';
import { useQuery } from './useQuery';
import { useRuntime } from './useRuntime';
import { cashCountSchema } from '../domain/cashCount';
import { calculateDayReportFigures } from '../domain/dayReport/dayReport';
import { handOverFormSchema, type HandOverInput } from '../domain/dayReport/handOverForm';
import { parseValidCents } from '../domain/money';
import { useRootNavigation } from '../navigation/types';
import {
  type HandOverRequest,
  loadHandOverDraft,
  recordHandOver,
  saveHandOverDraft,
} from '../services/dayReport/handOver';
import { countOpenVisits, listUnreportedEntries } from '../services/dayReport/loading';

/** Going back keeps the draft, so this form has no leave guard. */
export function useDayReport() {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const [draft] = useState(() => loadHandOverDraft(runtime));
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<HandOverRequest | null>(null);
  const form = useAutosavedForm(handOverFormSchema, draft, (values) => saveHandOverDraft(runtime, values));
  const [openingFloat, countedCash] = useWatch({
    control: form.control,
    name: ['openingFloat', 'countedCash'],
  });
  const figures = calculateDayReportFigures(
    useQuery(listUnreportedEntries),
    parseValidCents(openingFloat) ?? 0,
  );
  const countedCashCents = cashCountSchema.safeParse(countedCash).data ?? null;

  function requestConfirmation(input: HandOverInput): void {
    const id = runtime.adapters.createUuid();
    setUnconfirmedRequest({ ...input, id, expectedCashInHandCents: figures.cashInHandCents });
  }

  const requestHandOver = useAction(() => {
    // An invalid field scrolls into view when it gains the focus, so it must not have the focus already.
    Keyboard.dismiss();
    return form.handleSubmit(requestConfirmation, () => runtime.adapters.playHaptic('warning'))();
  }).run;

  const confirmHandOver = useAction((request: HandOverRequest) => {
    setUnconfirmedRequest(null);
    recordHandOver(runtime, request);
    runtime.adapters.playHaptic('success');
    navigation.replace('HandOver', { dayReportId: request.id });
  }).run;

  return {
    form,
    figures,
    differenceCents: countedCashCents === null ? null : countedCashCents - figures.cashInHandCents,
    openVisitCount: useQuery(countOpenVisits),
    unconfirmedRequest,
    requestHandOver,
    confirmHandOver,
    cancelHandOver: () => setUnconfirmedRequest(null),
  };
}
