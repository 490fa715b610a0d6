// After `create-user`, every step goes through the console's or the app's screens.
import type { AppPage } from './support/appPage';
import type { ConsolePage } from './support/consolePage';
import { emptyOfficeTest as test, expect } from './support/fixtures';
import { COLLECTOR_USER } from '../dev/seed/users';

const REJECT_REASON = 'The in meter of SL-001 differs from its photo';

test('a new office sets up its route, corrects a visit and changes the phone’s data', async ({
  app,
  officeConsole,
}) => {
  test.slow();
  await officeConsole.signIn();

  await test.step('the office imports venues and machines', () => importRoute(officeConsole));
  await test.step('the office creates a collector', () => createCollector(officeConsole));
  await test.step('the collector closes a visit with a photo and a transfer', () => closeFirstVisit(app));
  await test.step('the office sees the photo', () => expectLoadedPhoto(officeConsole));
  await test.step('the office rejects the visit', () => officeConsole.rejectVisit(REJECT_REASON));
  await test.step('the phone shows the rejection and sends a correction', () => correctVisit(app));
  await test.step('the office receives the correction', () => expectCorrection(app, officeConsole));
  await test.step('a share of 60% reaches the phone', () => changeShare(app, officeConsole));
  await test.step('the applied transfer reaches the phone', () => applyTransfer(app, officeConsole));
});

async function importRoute(officeConsole: ConsolePage): Promise<void> {
  await officeConsole.openSection('Venues');
  await expect(officeConsole.getHeading('No venues yet')).toBeVisible();

  await officeConsole.importCsv('Venues', [
    'id,name,town,managerName,managerSharePct,taxRatePct',
    'V001,Bar Centrale,Forlì,Marta Rossi,50,20',
    'V002,Sala Aurora,Cesena,Paolo Neri,50,20',
  ]);
  await expect(officeConsole.getNotice()).toContainText('Import complete. New: 2,');

  await officeConsole.importCsv('Machines', [
    'id,venueId,code,kind,meterMultiplier,lastIn,lastOut',
    'M001,V001,SL-001,slot,1,1000,400',
    'M002,V001,SL-002,slot,1,5000,3000',
  ]);
  await expect(officeConsole.getNotice()).toContainText('Import complete. New: 2,');
}

async function createCollector(officeConsole: ConsolePage): Promise<void> {
  await officeConsole.openSection('Users');
  await officeConsole.followLink('New user');
  await officeConsole.selectOption(/^Collector/);
  await officeConsole.fillFields({
    'Full name': COLLECTOR_USER.displayName,
    Username: COLLECTOR_USER.username,
    Password: COLLECTOR_USER.password,
    'Repeat the password': COLLECTOR_USER.password,
  });
  await officeConsole.pressButton('Save');

  await expect(officeConsole.getNotice()).toContainText('Luca Conti can now sign in');
}

/** Nets of 1,000 and 250, less 20% tax and the 50% share, leave 500.00 due. */
async function closeFirstVisit(app: AppPage): Promise<void> {
  await app.signIn(COLLECTOR_USER);
  await app.startVisit('Bar Centrale');
  await app.openMeterEntry('SL-001');
  await app.enterMeters({ in: 2500, out: 900 });
  await app.pressButton('Meter photo');
  await app.pressButton('Take photo');
  await app.pressButton('Use photo');
  await app.pressButton('Save');

  await app.pressButton('Movement');
  await app.selectOption('Transfer');
  await app.selectMachine('SL-002');
  await app.pressButton(/^Target venue/);
  await app.selectOption(/^Sala Aurora/);
  await app.pressButton('Save');
  await app.enterMeters({ in: 6000, out: 3750 });
  await app.pressButton('Save');

  await app.closePaidVisit('€500.00');
  await app.openTab('Visits');
  await expect(app.getButton(/^Bar Centrale.*Synced$/)).toBeVisible();
}

async function expectLoadedPhoto(officeConsole: ConsolePage): Promise<void> {
  await officeConsole.openVisit('Bar Centrale');
  const photo = officeConsole.getImage('Photo: SL-001');
  await photo.scrollIntoViewIfNeeded();

  // `decode` rejects unless the browser has fetched a valid image.
  const longerSidePx = await photo.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    return Math.max(image.naturalWidth, image.naturalHeight);
  });
  expect(longerSidePx).toBeGreaterThan(0);
}

/** 100 more in the net adds 40.00 to the amount due, which stays unpaid. */
async function correctVisit(app: AppPage): Promise<void> {
  await app.runManualSync();
  await app.openTab('Visits');
  await app.pressButton(`Bar Centrale was rejected, ${REJECT_REASON}`);

  await app.saveReading('SL-001', { in: 2600, out: 900 });
  await app.pressButton('Close visit');
  await app.pressButton('Confirm');

  await expect(app.getByText('Revision 2')).toBeVisible();
  await app.expectLabels('Amount due €540.00', 'Residual debt €40.00');
  await app.pressButton('Done');
}

async function expectCorrection(app: AppPage, officeConsole: ConsolePage): Promise<void> {
  await expect(app.getButton(/^Bar Centrale.*Synced$/)).toBeVisible();

  await officeConsole.openVisit('Bar Centrale');

  await expect(officeConsole.getHeading('Revision 2')).toBeVisible();
  await expect(officeConsole.getRow(/SL-001.* 2,500 2,600/)).toBeVisible();
  await officeConsole.expectCardLines('Totals', ['Amount due €540.00', 'Residual debt €40.00']);
}

async function changeShare(app: AppPage, officeConsole: ConsolePage): Promise<void> {
  await officeConsole.changeVenueShare('Bar Centrale', 60);

  await app.runManualSync();

  await app.openVenue('Bar Centrale');
  await app.expectLabels('Share 60%', 'Residual debt €40.00');
  await app.pressButton('Back');
}

async function applyTransfer(app: AppPage, officeConsole: ConsolePage): Promise<void> {
  await expectTransferState(app, 'Pending');
  await officeConsole.openSection('Movements');
  await officeConsole.pressButton('Apply SL-002');
  await expect(officeConsole.getNotice()).toHaveText('The movement of SL-002 has been applied.');

  await app.runManualSync();

  await expectTransferState(app, 'Applied');
  await app.openVenue('Sala Aurora');
  await expect(app.getByText(/^SL-\d+$/)).toHaveText(['SL-002']);
  await app.pressButton('Back');
  await app.openVenue('Bar Centrale');
  await expect(app.getByText(/^SL-\d+$/)).toHaveText(['SL-001']);
}

/** Reads the state from the receipt: Venue detail lists a machine at its destination in both states. */
async function expectTransferState(app: AppPage, expectedState: string): Promise<void> {
  await app.openTab('Visits');
  await app.pressButton(/^Bar Centrale.*Synced$/);
  await expect(app.getByText('SL-002 · to Sala Aurora')).toBeVisible();
  await expect(app.getByText(expectedState)).toBeVisible();
  await app.pressButton('Done');
}
