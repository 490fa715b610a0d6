import { millisecondsInHour } from 'date-fns/constants';

import { Office } from './actors/office';
import { Phone } from './actors/phone';
import {
  checkCurrentMasterData,
  checkOutbox,
  checkStoredMasterData,
  checkUserVisits,
  findPendingWork,
} from './checks/phone';
import { checkServer } from './checks/server';
import type { SimulationContext } from './context';
import { assertEqual, DifferenceError } from './difference';
import { FaultyNetwork } from './network';

const PHONE_COUNT = 6;
const PROGRESS_LOG_VISIT_COUNT = 500;
/** Longer than any outage, and than the delay of any duplicate. */
const FAULT_EXPIRY_MS = millisecondsInHour;
const PROGRESS_TIMEOUT_MS = 6 * millisecondsInHour;

/** Rejects with the first difference, or with the first error that an app logs. */
export async function runSimulation(context: SimulationContext): Promise<void> {
  const office = new Office(context);
  await office.loadRoute();
  const network = new FaultyNetwork(context);
  const phones = createPhones(context);
  for (const phone of phones) await phone.installApp(network.createFetch());
  office.scheduleAction();
  await closeVisits(context);

  context.faults.isEnabled = false;
  await context.clock.advanceTime(FAULT_EXPIRY_MS);
  // The first check precedes the user switch, whose full fetch would repair what a cursor had skipped.
  await checkPhones(context, phones, office);
  for (const phone of phones) phone.swapUsers();
  await checkPhones(context, phones, office);

  const masterData = await office.getMasterData();
  for (const phone of phones) {
    checkCurrentMasterData(phone, masterData);
    await checkOutbox(phone);
  }
  await checkServer(context);
}

/** Each phone has two users, and each user has several phones. */
function createPhones(context: SimulationContext): Phone[] {
  const getUser = (index: number) => context.route.users[index % context.route.users.length]!;
  return Array.from(
    { length: PHONE_COUNT },
    (_, index) => new Phone(context, `phone${index + 1}`, [getUser(index), getUser(index + 1)]),
  );
}

async function closeVisits({ clock, model, visitCount }: SimulationContext): Promise<void> {
  for (let closedCount = 1; closedCount <= visitCount; closedCount++) {
    if (!(await clock.runUntil(() => model.visits.size >= closedCount, PROGRESS_TIMEOUT_MS))) {
      throw new DifferenceError('closed visit count', visitCount, model.visits.size);
    }
    if (closedCount % PROGRESS_LOG_VISIT_COUNT === 0) {
      console.log(`${closedCount} visits closed in ${Math.round(process.uptime())} s`);
    }
  }
}

async function checkPhones(context: SimulationContext, phones: Phone[], office: Office): Promise<void> {
  // The app's own retries must send everything. One run then fetches the last rejections,
  // and another the effects of the other phones' corrections.
  await waitUntilIdle(context, phones);
  for (let runCount = 0; runCount < 2; runCount++) {
    for (const phone of phones) phone.returnToForeground();
    await waitUntilIdle(context, phones);
  }
  const masterData = await office.getMasterData();
  for (const phone of phones) {
    checkUserVisits(phone);
    checkStoredMasterData(phone, masterData);
  }
}

async function waitUntilIdle({ clock }: SimulationContext, phones: Phone[]): Promise<void> {
  await clock.runUntil(() => !phones.some(findPendingWork), PROGRESS_TIMEOUT_MS);
  for (const phone of phones)
    assertEqual(`${phone.name} > pending work after the faults stopped`, null, findPendingWork(phone));
}
