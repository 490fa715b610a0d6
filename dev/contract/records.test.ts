import { describeBothServers } from './fixture';
import type { Breakdown, Movement } from '../../src/domain/types';
import { JPEG_BYTES } from '../testing/submissions';

function buildOutage(machineId: string): Breakdown {
  return {
    id: crypto.randomUUID(),
    machineId,
    description: 'Hopper jammed',
    status: 'open',
    outOfService: true,
  };
}

describeBothServers((createFixture) => {
  describe('photos', () => {
    async function createPhotoFixture() {
      const fixture = await createFixture();
      const photoId = crypto.randomUUID();
      return { ...fixture, photoId, visit: fixture.buildVisit({}, { photoId }) };
    }

    test('a photo is missing until a repeated request carries it', async () => {
      const { collector, visit, photoId } = await createPhotoFixture();

      expect((await collector.submitVisit(visit)).missingPhotoIds).toEqual([photoId]);
      expect((await collector.submitVisit(visit, { [photoId]: JPEG_BYTES })).missingPhotoIds).toEqual([]);
    });

    test('only its collector and the office can read a photo', async () => {
      const { office, collector, otherCollector, visit, photoId } = await createPhotoFixture();

      await collector.submitVisit(visit, { [photoId]: JPEG_BYTES });

      expect(await collector.getPhoto(photoId)).toEqual(JPEG_BYTES);
      expect(await office.getPhoto(photoId)).toEqual(JPEG_BYTES);
      await expect(otherCollector.getPhoto(photoId)).rejects.toMatchObject({ status: 404 });
    });

    test('a file that is not a JPEG is refused, and its visit is stored', async () => {
      const { collector, visit, photoId } = await createPhotoFixture();

      const acknowledgement = await collector.submitVisit(visit, { [photoId]: 'plain text' });

      expect(acknowledgement).toMatchObject({ status: 201, refusedPhotoIds: [photoId] });
    });
  });

  describe('breakdowns', () => {
    test('an open breakdown takes the machine out of service', async () => {
      const { office, machineId, storeVisit } = await createFixture();

      await storeVisit({ breakdowns: [buildOutage(machineId)] });

      expect(await office.getMachine(machineId)).toMatchObject({
        status: 'outOfService',
        openBreakdowns: [{ description: 'Hopper jammed' }],
      });
    });

    test('a fix returns the machine to service', async () => {
      const { office, machineId, storeVisit } = await createFixture();
      const outage = buildOutage(machineId);
      await storeVisit({ breakdowns: [outage] });

      await storeVisit({
        breakdowns: [
          {
            id: crypto.randomUUID(),
            machineId,
            description: 'Cleared',
            status: 'fixed',
            fixedBreakdownId: outage.id,
          },
        ],
      });

      expect(await office.getMachine(machineId)).toMatchObject({ status: 'active', openBreakdowns: [] });
    });
  });

  describe('movements', () => {
    async function createRemovalFixture() {
      const fixture = await createFixture();
      const movement: Movement = { id: crypto.randomUUID(), machineId: fixture.machineId, action: 'remove' };
      return {
        ...fixture,
        movementId: movement.id,
        visit: await fixture.storeVisit({ movements: [movement] }),
      };
    }

    test('a movement is pending until the office decides', async () => {
      const { office, venueId, machineId, movementId } = await createRemovalFixture();

      expect(await office.getMachine(machineId)).toMatchObject({
        venueId,
        pendingMovements: [{ id: movementId, action: 'remove', destinationVenueId: null }],
      });
    });

    test('an applied removal sends the machine to the warehouse', async () => {
      const { office, machineId, movementId } = await createRemovalFixture();

      await office.applyMovement(movementId);

      expect(await office.getMachine(machineId)).toMatchObject({ venueId: null, pendingMovements: [] });
    });

    test("the office's decision reaches the collector", async () => {
      const { office, collector, movementId } = await createRemovalFixture();

      await office.applyMovement(movementId);

      expect((await collector.getVisitChanges()).movements).toContainEqual({
        id: movementId,
        state: 'applied',
      });
    });

    test('a cancelled removal leaves the machine at its venue', async () => {
      const { office, venueId, machineId, movementId } = await createRemovalFixture();

      await office.cancelMovement(movementId);

      expect(await office.getMachine(machineId)).toMatchObject({ venueId, pendingMovements: [] });
    });

    test('a cancelled removal cannot be applied', async () => {
      const { office, movementId } = await createRemovalFixture();

      await office.cancelMovement(movementId);

      await expect(office.applyMovement(movementId)).rejects.toMatchObject({ code: 'state_conflict' });
    });

    test('voiding a visit cancels its pending movement', async () => {
      const { office, visit } = await createRemovalFixture();

      const voided = await office.voidVisit(visit.id, {
        revision: 1,
        reason: 'Duplicate',
        keepCashEntries: false,
      });

      expect(voided.movements).toMatchObject([{ state: 'cancelled' }]);
    });
  });
});
