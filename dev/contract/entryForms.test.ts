import { describeBothServers } from './fixture';
import { createBreakdownFormSchema, listEarlierBreakdowns } from '../../src/domain/visit/breakdownForm';
import {
  createRefillFormSchema,
  expenseFormSchema,
  loanFormSchema,
} from '../../src/domain/visit/cashOpForms';
import { createMovementFormSchema } from '../../src/domain/visit/movementForm';
import { createRuntime } from '../../src/services/startup';
import { requestSync } from '../../src/services/sync/scheduler';
import { saveRecord } from '../../src/services/visit/editing';
import { createMovementSources } from '../../src/services/visit/movements';
import { startVisit } from '../../src/services/visit/opening';
import { createFakeDevice } from '../fakes/device';
import { buildMachine, buildVenue } from '../testing/builders';
import { signInTestUser } from '../testing/connectedPhone';
import { createTestPhoto } from '../testing/photos';
import { closeTestVisit, getVisitDetail, saveTestReading } from '../testing/visits';

describeBothServers((createFixture) => {
  async function createPhoneFixture() {
    const fixture = await createFixture();
    const { adapters } = await createFakeDevice({ defaultApiUrl: fixture.server.baseUrl });
    const runtime = await createRuntime(adapters);
    await signInTestUser(runtime);

    /** Syncs a visit with readings worth 400.00 due and one entry. Returns the entry's id. */
    async function syncEntry(recordType, parseForm) {
      await requestSync(runtime, 'manual');
      const visitId = startVisit(runtime, fixture.venueId);
      const id = crypto.randomUUID();
      saveRecord(runtime, visitId, recordType, { id, ...parseForm(getVisitDetail(runtime, visitId).visit) });
      saveTestReading(runtime, visitId, { machineId: fixture.machineId });
      closeTestVisit(runtime, visitId);
      await requestSync(runtime, 'manual');
      return id;
    }

    return { ...fixture, runtime, syncEntry };
  }

  test.each([
    ['refill', 'venue', 25000],
    ['refill', 'operator', 40000],
    ['advance', 'operator', 25000],
  ])(
    'type=%s fundingSource=%s amount=150 leaves a debt of %d cents',
    async (type, fundingSource, expectedCents) => {
      const { office, venueId, machineId, syncEntry } = await createPhoneFixture();

      await syncEntry('cashOps', ({ snapshot }) =>
        createRefillFormSchema(snapshot.machines).parse({ type, fundingSource, machineId, amount: '150' }),
      );

      expect((await office.getVenue(venueId)).residualDebtCents).toBe(expectedCents);
    },
  );

  test("a loan raises the venue's debt once", async () => {
    const { office, venueId, syncEntry } = await createPhoneFixture();

    await syncEntry('cashOps', () => loanFormSchema.parse({ amount: '100', note: '' }));

    expect((await office.getVenue(venueId)).residualDebtCents).toBe(50000);
  });

  test("an expense's photo reaches the office", async () => {
    const { office, runtime, syncEntry } = await createPhoneFixture();
    const photoId = await createTestPhoto(runtime);

    await syncEntry('cashOps', () =>
      expenseFormSchema.parse({ category: 'fuel', amount: '40', note: '', photoId }),
    );

    const expectedBytes = await runtime.adapters.photoFiles.getUploadPart(photoId).arrayBuffer();
    expect(Buffer.from(await office.getPhoto(photoId))).toEqual(Buffer.from(expectedBytes));
  });

  test('a machine is out of service until a later visit marks its breakdown fixed', async () => {
    const { office, machineId, syncEntry } = await createPhoneFixture();
    const values = {
      machineId,
      fixedBreakdownId: null,
      description: 'No power',
      status: 'open',
      outOfService: true,
    };
    const fixedBreakdownId = await syncEntry('breakdowns', (visit) => parseBreakdownForm(visit, values));
    expect((await office.getMachine(machineId)).status).toBe('outOfService');

    await syncEntry('breakdowns', (visit) => parseBreakdownForm(visit, { ...values, fixedBreakdownId }));

    expect(await office.getMachine(machineId)).toMatchObject({ status: 'active', openBreakdowns: [] });
  });

  test.each(['install', 'remove', 'transfer'])('an applied %s moves the machine', async (action) => {
    const { office, runtime, venueId, machineId, syncEntry } = await createPhoneFixture();
    await office.putVenue(buildVenue({ id: 'V002' }));
    await office.putMachine(buildMachine({ id: machineId, venueId: action === 'install' ? null : venueId }));
    const movementId = await syncEntry('movements', (visit) =>
      createMovementFormSchema(
        createMovementSources(runtime, { detail: getVisitDetail(runtime, visit.id) }),
      ).parse({
        action,
        machineId,
        targetVenueId: 'V002',
      }),
    );

    await office.applyMovement(movementId);

    const expectedVenueId = { install: venueId, remove: null, transfer: 'V002' }[action];
    expect((await office.getMachine(machineId)).venueId).toBe(expectedVenueId);
  });
});

function parseBreakdownForm(visit, values) {
  return createBreakdownFormSchema(visit.snapshot.machines, listEarlierBreakdowns(visit)).parse(values);
}
