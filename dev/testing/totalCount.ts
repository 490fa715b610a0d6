import { buildVenue } from './builders';
import { createOfflinePhone } from './phone';
import { enterText, openTotalCount, pressButton, selectOption } from './screens';
import { createOpenVisit, getStoredVisit } from './visits';
import type { CashOp, Venue } from '../../src/domain/types';
import { saveRecord } from '../../src/services/visit/editing';

interface TotalCountOptions {
  venue?: Partial<Venue>;
  cashOps?: Omit<CashOp, 'id'>[];
}

/** By default 400.00 is due. */
export async function renderTotalCount({ venue, cashOps = [] }: TotalCountOptions = {}) {
  const phone = await createOfflinePhone({ venues: [buildVenue(venue)] });
  const visitId = createOpenVisit(phone.runtime);
  cashOps.forEach((cashOp, index) =>
    saveRecord(phone.runtime, visitId, 'cashOps', { id: String(index), ...cashOp }),
  );
  await openTotalCount(phone.device);
  return { ...phone, getSubmission: () => getStoredVisit(phone.runtime, visitId).submission };
}

export async function addPayment(method: string, amount: string, reference = ''): Promise<void> {
  await pressButton('Add payment');
  await selectOption(method);
  await enterText('Amount', amount);
  await enterText('Reference', reference);
}
