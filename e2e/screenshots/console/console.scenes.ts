import { expect, type Page } from '@playwright/test';

import { createCollectorClient } from '../../../dev/api-client/collectorClient';
import type { ServerConnection } from '../../../dev/api-client/types';
import { SAMPLE_PICTURE_URI } from '../../../dev/fakes/samplePicture';
import { loadDemoData } from '../../../dev/seed/demoData';
import { OFFICE_USER } from '../../../dev/seed/users';
import { buildCashPayment, buildTestReading, buildTestSubmission } from '../../../dev/testing/submissions';
import { type ConsoleScene, test } from '../support/consoleFixtures';

const FIRST_ROW_LINK = 'tbody a';
const CSV_HEADER = 'id,name,town,managerSharePct,taxRatePct';

/** Captured twice: on a new server, and with the demo data. */
const SECTION_SCENES: ConsoleScene[] = [
  ['overview', 'overview'],
  ['visits', 'visits'],
  ['failed-submissions', 'visits/-/failed'],
  ['day-reports', 'day-reports'],
  ['unreported-cash', 'day-reports/-/unreported'],
  ['venues', 'venues'],
  ['machines', 'machines'],
  ['machine-labels', 'machines/-/labels'],
  ['movements', 'movements'],
  ['breakdowns', 'breakdowns'],
  ['reports', 'reports'],
  ['users', 'users'],
  ['devices', 'users/-/devices'],
  ['audit', 'audit'],
  ['company', 'company'],
];

const DETAIL_SCENES: ConsoleScene[] = [
  ['visit', 'visits?venueId=V003', FIRST_ROW_LINK],
  ['visit-flagged', 'visits?venueId=V001', FIRST_ROW_LINK],
  ['visit-reject', 'visits?venueId=V001', FIRST_ROW_LINK, 'a[href*="/reject"]'],
  ['visit-void', 'visits?venueId=V001', FIRST_ROW_LINK, 'a[href*="/void"]'],
  ['failed-submission', 'visits/-/failed', FIRST_ROW_LINK],
  ['day-report', 'day-reports', FIRST_ROW_LINK],
  ['day-report-confirmed', 'day-reports?state=confirmed', FIRST_ROW_LINK],
  ['venues-no-results', 'venues?search=Trattoria'],
  ['venue', 'venues/V006'],
  ['venue-never-visited', 'venues/V004'],
  ['venue-new', 'venues/-/new'],
  ['venue-edit', 'venues/V003/edit'],
  ['venue-invalid', 'venues/V003/edit', submitForm({ managerSharePct: '150' })],
  ['venue-debt', 'venues/V006/debt'],
  ['venue-terms-empty', 'venues/-/terms'],
  ['venue-terms', 'venues/-/terms?scope=filter'],
  ['venue-terms-confirm', 'venues/-/terms?scope=filter', submitForm({ taxRatePct: '22' })],
  ['machine', 'machines/M032'],
  ['machine-new', 'machines/-/new'],
  ['machine-edit', 'machines/M008/edit'],
  ['machine-move', 'machines/M008/move'],
  ['machine-meters', 'machines/M008/meters'],
  ['machine-terms', 'machines/-/terms?scope=filter'],
  ['movement-cancel', 'movements', 'a[href$="/cancel"]'],
  ['movements-refreshed', 'movements?refreshed=true'],
  ['reports-by-machine', 'reports?by=machine'],
  ['reports-by-collector', 'reports?by=collector'],
  ['reports-by-visit', 'reports?by=visit'],
  ['reports-by-entry', 'reports?by=entry'],
  ['import-venues', 'import'],
  ['import-machines', 'import/machines'],
  ['import-preview', 'import', uploadCsv('V002,Bar Italia,Forlì,55,24.8', 'V100,Bar Nuovo,Lugo,50,20')],
  ['import-invalid', 'import', uploadCsv('V100,,Lugo,150,20')],
  ['user', 'users', 'text=Luca Conti'],
  ['user-new', 'users/-/new'],
  ['user-rename', 'users', 'text=Luca Conti', 'a[href$="/edit"]'],
  ['user-password', 'users', 'text=Luca Conti', 'a[href$="/password"]'],
  ['user-deactivate', 'users', 'text=Luca Conti', 'a[href$="/deactivate"]'],
  ['device-block', 'users/-/devices', 'a[href$="/deactivate"]'],
  ['not-found', 'venues/V999'],
];

test('console pages', async ({ consolePage, server }) => {
  await consolePage.captureScenes([
    ['sign-in', 'login'],
    [
      'sign-in-wrong-credentials',
      'login',
      submitForm({ username: OFFICE_USER.username, password: 'incorrect' }),
    ],
  ]);

  await consolePage.openScene(['sign-in', 'login', signIn]);
  await consolePage.captureScenes(SECTION_SCENES.map(([name, path]) => [`${name}-empty`, path]));

  await loadDemoData(server);
  await submitFaultyVisits(server);
  await consolePage.captureScenes([...SECTION_SCENES, ...DETAIL_SCENES]);
  await consolePage.captureScenes([
    ['sign-in-unsaved-form', 'login?next=/console/company', signIn, submitFormWithoutSession],
    ['unsaved-form', 'login?next=/console/company', signIn, submitFormWithoutSession, signIn],
  ]);
});

function signIn(page: Page): Promise<void> {
  const { username, password } = OFFICE_USER;
  return submitForm({ username, password })(page);
}

async function submitFormWithoutSession(page: Page): Promise<void> {
  await page.context().clearCookies({ name: 'tallyroute_session' });
  await submitForm({})(page);
}

function submitForm(valuesByName: Record<string, string>) {
  return async (page: Page) => {
    for (const [name, value] of Object.entries(valuesByName))
      await page.locator(`[name="${name}"]`).fill(value);
    await page.locator('main form button.primary').click();
  };
}

function uploadCsv(...rows: string[]) {
  return async (page: Page) => {
    const buffer = Buffer.from([CSV_HEADER, ...rows].join('\n'));
    await page.locator('[name="file"]').setInputFiles({ name: 'venues.csv', mimeType: 'text/csv', buffer });
    await submitForm({})(page);
  };
}

/** The server flags the first visit for a cash shortage, and refuses the second for its totals. */
async function submitFaultyVisits(server: ServerConnection): Promise<void> {
  const collector = await createCollectorClient(server);
  const { user, receiptSeries } = collector.login;
  const photoId = crypto.randomUUID();
  const flaggedVisit = buildTestSubmission({
    userId: user.id,
    receiptNumber: `${receiptSeries}-000200`,
    readings: [buildTestReading({ photoId, countedCashCents: 98_800 })],
    payments: [buildCashPayment(30_000)],
  });
  await collector.submitVisit(flaggedVisit, { [photoId]: await (await fetch(SAMPLE_PICTURE_URI)).blob() });

  const refusedVisit = buildTestSubmission({ userId: user.id, receiptNumber: `${receiptSeries}-000201` });
  refusedVisit.totals.amountDueCents += 100;
  await expect(collector.submitVisit(refusedVisit)).rejects.toMatchObject({ status: 422 });
}
