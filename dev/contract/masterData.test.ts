import { describeBothServers } from './fixture';
import { createCollectorClient } from '../api-client/collectorClient';
import { COMPANY } from '../seed/officeData';
import { COLLECTOR_USER } from '../seed/users';
import { buildMachine, buildVenue } from '../testing/builders';

describeBothServers((createFixture) => {
  describe('accounts', () => {
    test('login returns the user and the company', async () => {
      const { collector } = await createFixture();

      expect(collector.login).toMatchObject({
        user: { username: 'l.conti', displayName: 'Luca Conti', role: 'collector', active: true },
        company: COMPANY,
      });
    });

    test('each device keeps its own receipt series', async () => {
      const { server, collector, otherCollector } = await createFixture();

      const { login } = await createCollectorClient(server);

      expect(login.receiptSeries).toBe(collector.login.receiptSeries);
      expect(login.receiptSeries).not.toBe(otherCollector.login.receiptSeries);
    });

    test('a wrong password gets 401', async () => {
      const { server } = await createFixture();

      const request = createCollectorClient(server, { ...COLLECTOR_USER, password: 'incorrect' });

      await expect(request).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
    });

    test('logout revokes the token', async () => {
      const collector = await createCollectorClient((await createFixture()).server);

      await collector.logOut();

      await expect(collector.getMasterData()).rejects.toMatchObject({ status: 401, code: 'token_invalid' });
    });

    test('a repeated username gets 409', async () => {
      const { office } = await createFixture();

      await expect(office.createUser(COLLECTOR_USER)).rejects.toMatchObject({
        status: 409,
        code: 'already_exists',
      });
    });

    test('a collector cannot call an office route', async () => {
      const { collector } = await createFixture();

      const { error, response } = await collector.api.PUT('/office/company', { body: COMPANY });

      expect(error).toMatchObject({ title: 'Forbidden', status: 403, code: 'forbidden' });
      expect(response.headers.get('Content-Type')).toBe('application/problem+json');
    });
  });

  describe('master data', () => {
    test('a new venue gets the default terms', async () => {
      const { office } = await createFixture();
      const { name, town, managerName, managerSharePct, taxRatePct, active } = buildVenue();

      const venue = await office.putVenue({
        id: 'FC/01',
        name,
        town,
        managerName,
        managerSharePct,
        taxRatePct,
        active,
      });

      expect(venue).toEqual(buildVenue({ id: 'FC/01', updatedAt: expect.any(String) }));
    });

    test('meter values count on creation only', async () => {
      const { office, venueId, machineId } = await createFixture();

      const machine = await office.putMachine(
        buildMachine({ id: machineId, venueId, lastIn: 7, lastOut: 7 }),
      );

      expect(machine).toEqual(
        buildMachine({ id: machineId, venueId, lastIn: 1000, lastOut: 400, updatedAt: expect.any(String) }),
      );
    });

    test('a machine at an unknown venue gets 422', async () => {
      const { office } = await createFixture();

      const request = office.putMachine(buildMachine({ venueId: 'unknown' }));

      await expect(request).rejects.toMatchObject({ status: 422, field: 'venueId' });
    });

    test('the cursor delivers a later change, zero values included', async () => {
      const { office, collector, venueId } = await createFixture();
      const { nextSince } = await collector.getMasterData();

      await office.putVenue(buildVenue({ id: venueId, managerSharePct: 0, active: false }));

      expect((await collector.getMasterData(nextSince)).venues).toContainEqual(
        expect.objectContaining({ id: venueId, managerSharePct: 0, active: false }),
      );
    });

    test('the cursor omits earlier rows', async () => {
      const { collector } = await createFixture();

      expect(await collector.getMasterData('2999-01-01T00:00:00Z')).toMatchObject({
        venues: [],
        machines: [],
      });
    });
  });
});
