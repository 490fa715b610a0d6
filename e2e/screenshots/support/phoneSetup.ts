import type { DemoOffice } from './demoOffice';
import { MemoryDatabase } from '../../../dev/fakes/database';
import { createFakeDevice } from '../../../dev/fakes/device';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import {
  DATABASE_KEY,
  KEY_VALUE_PREFIX,
  SECURE_PREFIX,
  serializeDatabase,
} from '../../../dev/preview/browserStorage';
import { deriveMeterDeltas } from '../../../dev/seed/machines';
import { signInTestUser } from '../../../dev/testing/connectedPhone';
import { buildCashPayment } from '../../../dev/testing/submissions';
import { closeTestVisit, getVisitDetail, saveTestReading } from '../../../dev/testing/visits';
import type { KeyValueStorage } from '../../../src/adapters/types';
import { calculateTotals } from '../../../src/domain/settlement';
import { buildSettlementInput } from '../../../src/domain/visit/closing';
import type { Language } from '../../../src/i18n/languages';
import type { Runtime } from '../../../src/services/runtime';
import { updateSettings } from '../../../src/services/settings';
import { createRuntime } from '../../../src/services/startup';
import { requestSync } from '../../../src/services/sync/scheduler';
import { startVisit } from '../../../src/services/visit/opening';

export type PhoneSetup = Awaited<ReturnType<typeof createPhoneSetup>>;

interface VisitOptions {
  minutesAgo?: number;
  /** The default reads every machine that needs a reading. */
  readCount?: number;
  /** Gives each reading a photo id that has no file. */
  hasMissingPhotos?: boolean;
}

/** Fills a phone's storage through the app's services in Node, which is much faster than through its screens. */
export async function createPhoneSetup(apiUrl: string, office: DemoOffice, language: Language) {
  const db = await MemoryDatabase.open();
  const secureStorage = createMemoryStorage();
  const { adapters, conditions } = await createFakeDevice({
    defaultApiUrl: apiUrl,
    openDatabase: () => db,
    secureStorage,
  });
  const runtime = await createRuntime(adapters);
  await updateSettings(runtime, { language, themeMode: 'system' });

  const runSync = () => requestSync(runtime, 'manual');

  async function createVisit(
    venueName: string,
    state: 'open' | 'closed',
    options: VisitOptions = {},
  ): Promise<string> {
    const venue = await office.getVenue(venueName);
    conditions.setState({ clockOffsetMs: -(options.minutesAgo ?? 10) * 60_000 });
    const visitId = startVisit(runtime, venue.id);
    await new Promise(setImmediate); // The position is attached asynchronously.
    saveReadings(runtime, visitId, options);
    if (state === 'closed') closeWithFullPayment(runtime, visitId);
    conditions.setState({ clockOffsetMs: 0 });
    return visitId;
  }

  return {
    apiUrl,
    runSync,
    signIn: () => signInTestUser(runtime).then(runSync),
    createOpenVisit: (venueName: string, options?: VisitOptions) => createVisit(venueName, 'open', options),
    createClosedVisit: (venueName: string, options?: VisitOptions) =>
      createVisit(venueName, 'closed', options),
    /** The preview's localStorage items. */
    exportStorage: async (): Promise<Record<string, string>> => ({
      [DATABASE_KEY]: serializeDatabase(db),
      ...(await exportItems(adapters.keyValueStorage, KEY_VALUE_PREFIX)),
      ...(await exportItems(secureStorage, SECURE_PREFIX)),
    }),
  };
}

function saveReadings(
  runtime: Runtime,
  visitId: string,
  { readCount, hasMissingPhotos }: VisitOptions,
): void {
  const unreadMachines = getVisitDetail(runtime, visitId).machines.filter(({ needsReading }) => needsReading);
  for (const { machine } of unreadMachines.slice(0, readCount)) {
    const { inDelta, outDelta } = deriveMeterDeltas(machine, machine.id);
    saveTestReading(runtime, visitId, {
      machineId: machine.id,
      in: (machine.lastIn ?? 0) + inDelta,
      out: (machine.lastOut ?? 0) + outDelta,
      ...(hasMissingPhotos && { photoId: crypto.randomUUID() }),
    });
  }
}

function closeWithFullPayment(runtime: Runtime, visitId: string): void {
  const { visit } = getVisitDetail(runtime, visitId);
  const unpaidClosing = { discountCents: 0, payments: [], newResidualDebtCents: 0 };
  const { amountDueCents } = calculateTotals(buildSettlementInput(visit, unpaidClosing));
  closeTestVisit(runtime, visitId, {
    payments: amountDueCents > 0 ? [buildCashPayment(amountDueCents)] : [],
  });
}

async function exportItems(storage: KeyValueStorage, prefix: string): Promise<Record<string, string>> {
  const items = await storage.multiGet(await storage.getAllKeys());
  return Object.fromEntries(items.map(([key, value]) => [prefix + key, value ?? '']));
}
