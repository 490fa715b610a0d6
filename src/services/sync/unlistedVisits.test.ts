import { millisecondsInDay } from 'date-fns/constants';

import { countPendingRecords } from './overview';
import { requestSync } from './scheduler';
import { buildMachine, buildRoute, buildVenue } from '../../../dev/testing/builders';
import { createConnectedPhone } from '../../../dev/testing/connectedPhone';
import { createVisitWithPhotos } from '../../../dev/testing/photos';
import { interceptResponses, listStoredOutboxItems, listSubmittedVisitIds } from '../../../dev/testing/sync';
import { closeCorrection, createClosedVisit, getStoredVisit } from '../../../dev/testing/visits';
import { findCurrentVenue, listVenueMachines } from '../currentMasterData';

const REJECTION = { revision: 1, reason: 'Check the in meter' };
const VOID_REQUEST = { revision: 1, reason: 'Wrong venue', keepCashEntries: false };

/** A synced visit with one photo and a debt of 400.00, and the backups from before and after it. */
async function createSyncedVisit() {
  const phone = await createConnectedPhone();
  const emptyBackup = phone.server.createBackup();
  const { visitId, photoIds } = await createVisitWithPhotos(phone.runtime, 1);
  await requestSync(phone.runtime, 'newRecord');
  phone.server.requests.length = 0;
  return {
    ...phone,
    visitId,
    photoId: photoIds[0],
    emptyBackup,
    acceptedBackup: phone.server.createBackup(),
  };
}

describe('after the server is restored from a backup', () => {
  test.each([0, 365, -365])(
    'a synced visit and its photo are present again, once, with a clock %d days out',
    async (dayOffset) => {
      const { device, runtime, server, office, photoId, emptyBackup } = await createSyncedVisit();
      server.restoreBackup(emptyBackup);
      device.conditions.setState({ clockOffsetMs: dayOffset * millisecondsInDay });

      await requestSync(runtime, 'manual');
      await requestSync(runtime, 'retry');

      expect((await office.getVenue('V001')).residualDebtCents).toBe(40_000);
      expect((await office.getPhoto(photoId)).length).toBeGreaterThan(0);
      expect(countPendingRecords(runtime)).toBe(0);
    },
  );

  test('a visit that was resent keeps its photo for a second restore', async () => {
    const { runtime, server, office, photoId, emptyBackup } = await createSyncedVisit();
    server.restoreBackup(emptyBackup);
    await requestSync(runtime, 'manual');

    server.restoreBackup(emptyBackup);
    await requestSync(runtime, 'manual');

    expect((await office.getPhoto(photoId)).length).toBeGreaterThan(0);
  });

  test('a lost visit is pending, and supplies previous readings, until it is resent', async () => {
    const { runtime, server, emptyBackup } = await createSyncedVisit();
    server.restoreBackup(emptyBackup);
    server.addFault({ type: 'dropRequest', path: '/visits' });

    await requestSync(runtime, 'manual');

    expect(countPendingRecords(runtime)).toBe(1);
    expect(listVenueMachines(runtime, 'V001')).toMatchObject([{ lastIn: 2500 }]);
  });

  test('master data is replaced, although its rows are older', async () => {
    const { runtime, server, office } = await createConnectedPhone(buildRoute(3));
    const backup = server.createBackup();
    await office.putVenue(buildVenue({ id: 'V002', managerSharePct: 60 }));
    await office.putVenue(buildVenue({ id: 'V004' }));
    createClosedVisit(runtime);
    await requestSync(runtime, 'newRecord');
    server.restoreBackup(backup);

    await requestSync(runtime, 'manual');

    expect(findCurrentVenue(runtime, 'V002').managerSharePct).toBe(50);
    expect(findCurrentVenue(runtime, 'V004')).toBeNull();
  });

  test('an older row in an acknowledgement starts the repair without Sync now', async () => {
    const spareMachine = buildMachine({ id: 'M002', code: 'SL-002', status: 'outOfService' });
    const { runtime, server, office } = await createConnectedPhone({
      machines: [buildMachine(), spareMachine],
    });
    const backup = server.createBackup();
    await office.putMachine({ ...spareMachine, serial: 'GD0000002' });
    const lostId = createClosedVisit(runtime, { in: 2500 });
    await requestSync(runtime, 'newRecord');
    server.restoreBackup(backup);

    createClosedVisit(runtime, { in: 3000 });
    await requestSync(runtime, 'newRecord');

    expect((await office.getVisit(lostId)).state).toBe('accepted');
  });

  test('a photo that the backup lacks is sent again', async () => {
    const { device, runtime, server, office } = await createConnectedPhone();
    const { photoIds } = await createVisitWithPhotos(runtime, 1);
    let backup;
    interceptResponses(device, '/master', (response) => {
      backup ??= server.createBackup();
      return response;
    });
    await requestSync(runtime, 'newRecord');
    server.restoreBackup(backup);

    await requestSync(runtime, 'manual');

    expect((await office.getPhoto(photoIds[0])).length).toBeGreaterThan(0);
  });

  describe('a corrected visit', () => {
    async function createSyncedCorrection() {
      const fixture = await createSyncedVisit();
      const { runtime, server, office, visitId } = fixture;
      await office.rejectVisit(visitId, REJECTION);
      const rejectedBackup = server.createBackup();
      await requestSync(runtime, 'foreground');
      closeCorrection(runtime, visitId, { in: 2600 });
      await requestSync(runtime, 'newRecord');
      return { ...fixture, rejectedBackup };
    }

    test('replaces the rejected revision that the server holds', async () => {
      const { runtime, server, office, visitId, rejectedBackup } = await createSyncedCorrection();
      server.restoreBackup(rejectedBackup);

      await requestSync(runtime, 'manual');

      expect(await office.getVisit(visitId)).toMatchObject({ revision: 2, state: 'accepted' });
    });

    test('conflicts with an accepted revision until the office rejects it again', async () => {
      const { device, runtime, server, office, visitId, acceptedBackup } = await createSyncedCorrection();
      server.restoreBackup(acceptedBackup);
      await requestSync(runtime, 'manual');
      expect(await listStoredOutboxItems(device)).toMatchObject([{ lastError: 'conflict' }]);

      await office.rejectVisit(visitId, REJECTION);
      await requestSync(runtime, 'manual');

      expect(getStoredVisit(runtime, visitId)).toMatchObject({ state: 'synced', acknowledgedRevision: 2 });
    });
  });

  test.each(['emptyBackup', 'acceptedBackup'])(
    'a rejected visit waits for its correction after %s',
    async (backupName) => {
      const fixture = await createSyncedVisit();
      const { runtime, server, office, visitId } = fixture;
      await office.rejectVisit(visitId, REJECTION);
      await requestSync(runtime, 'foreground');
      server.restoreBackup(fixture[backupName]);

      await requestSync(runtime, 'manual');

      expect(getStoredVisit(runtime, visitId).state).toBe('rejected');
      expect(listSubmittedVisitIds(server)).toEqual([]);
      expect(listVenueMachines(runtime, 'V001')).toMatchObject([{ lastIn: 2500 }]);
    },
  );

  test.each([
    ['emptyBackup', 'voided'],
    ['acceptedBackup', 'synced'],
  ])('a voided visit is not sent again, and after %s is %s', async (backupName, expectedState) => {
    const fixture = await createSyncedVisit();
    const { runtime, server, office, visitId } = fixture;
    await office.voidVisit(visitId, VOID_REQUEST);
    await requestSync(runtime, 'foreground');
    server.restoreBackup(fixture[backupName]);

    await requestSync(runtime, 'manual');

    expect(getStoredVisit(runtime, visitId).state).toBe(expectedState);
    expect(listSubmittedVisitIds(server)).toEqual([]);
  });
});

describe('a visit that the server has had for over 90 days', () => {
  async function createOldVisit() {
    const fixture = await createSyncedVisit();
    fixture.device.conditions.setState({ clockOffsetMs: 91 * millisecondsInDay });
    interceptResponses(fixture.device, '/visits/changes', async (response) =>
      Response.json({ ...(await response.json()), visits: [] }),
    );
    return fixture;
  }

  test('is verified once', async () => {
    const { runtime, server, visitId } = await createOldVisit();

    await requestSync(runtime, 'manual');
    await requestSync(runtime, 'manual');

    expect(listSubmittedVisitIds(server)).toEqual([visitId]);
  });

  test('has its photos deleted from the phone', async () => {
    const { device, runtime } = await createOldVisit();

    await requestSync(runtime, 'manual');

    expect(device.adapters.photoFiles.listPhotoIds()).toEqual([]);
  });

  test('stays synced and keeps its photos while it cannot be verified', async () => {
    const { device, runtime, server, photoId } = await createOldVisit();
    server.addFault({ type: 'dropRequest', path: '/visits' });

    await requestSync(runtime, 'manual');

    expect(countPendingRecords(runtime)).toBe(0);
    expect(device.adapters.photoFiles.listPhotoIds()).toEqual([photoId]);
  });
});

test('a clock that jumps a year ahead deletes no photo', async () => {
  const { device, runtime, photoId } = await createSyncedVisit();
  device.conditions.setState({ clockOffsetMs: 365 * millisecondsInDay });

  await requestSync(runtime, 'manual');

  expect(device.adapters.photoFiles.listPhotoIds()).toEqual([photoId]);
});
