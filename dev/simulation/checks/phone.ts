// Compares a phone's storage with the model, and its master data with the server's.
import { selectDocuments } from '../../../src/db/database';
import { listUnsentDayReports } from '../../../src/db/repositories/dayReportRepository';
import type { Schemas } from '../../../src/domain/types';
import type { Visit } from '../../../src/domain/visit/types';
import { findCurrentVenue, listCurrentMachines } from '../../../src/services/currentMasterData';
import { listStoredOutboxItems } from '../../testing/sync';
import type { Phone } from '../actors/phone';
import { assertEqual, assertEqualRows } from '../difference';

/** What keeps the phone from being idle as the user who holds it, or null. */
export function findPendingWork({ runtime, users }: Phone): object | null {
  if (!runtime) return { isAppRunning: false };
  const { session, token } = runtime.authStore.getState();
  if (!token || session?.user.username !== users[0].username) return { isSignedIn: false };

  const visit = runtime.db.getFirstSync<object>(
    `SELECT id AS visitId, state, revision, acknowledged_revision, missing_photo_count FROM visits
     WHERE company_id = ? AND user_id = ?
       AND (state IN ('open', 'closed', 'rejected') OR cash_flows IS NOT reported_cash_flows)`,
    [session.company.id, session.user.id],
  );
  const [dayReport] = listUnsentDayReports(runtime.db, session);
  const { activeSync, retryDelayMs, lastError } = runtime.syncStore.getState();
  return visit ?? dayReport ?? (activeSync || retryDelayMs !== null ? { retryDelayMs, lastError } : null);
}

export function checkStoredMasterData({ name, runtime }: Phone, masterData: Schemas['MasterData']): void {
  for (const table of ['venues', 'machines'] as const) {
    assertEqualRows(
      `${name} > ${table}`,
      masterData[table],
      selectDocuments(runtime!.db, `SELECT data FROM ${table}`, []),
    );
  }
}

/** Reads as the next visit would, so that a visit which still overlays master data is a difference. */
export function checkCurrentMasterData(
  { name, runtime }: Phone,
  { venues, machines }: Schemas['MasterData'],
): void {
  assertEqualRows(
    `${name} > current venues`,
    venues,
    venues.flatMap(({ id }) => findCurrentVenue(runtime!, id) ?? []),
  );
  assertEqualRows(
    `${name} > current machines`,
    machines,
    listCurrentMachines(
      runtime!,
      machines.map(({ id }) => id),
    ),
  );
}

/** Checks the visits of the user who holds the phone. Receipt numbers count all of the phone's visits. */
export function checkUserVisits({ context: { model }, name, runtime, users }: Phone): void {
  const expectedVisits = [...model.visits.values()]
    .filter(({ phoneName }) => phoneName === name)
    .map(({ id, username, state, revisions }, index) => ({
      id,
      username,
      state: state === 'accepted' ? 'synced' : state,
      revision: revisions.length,
      receiptSequence: index + 1,
      unsentPhotoIds: [],
      // A visit that is voided during its correction keeps the edits that no revision has.
      movementStates: [...model.getTypedRecords(id).movements.keys()].map(
        (movementId) => model.movementStates.get(movementId) ?? 'pending',
      ),
    }))
    .filter(({ username }) => username === users[0].username);

  const { user } = runtime!.authStore.getState().session!;
  const visits = selectDocuments<Visit>(runtime!.db, 'SELECT data FROM visits WHERE user_id = ?', [user.id]);
  const actualVisits = visits.map((visit) => ({
    id: visit.id,
    username: user.username,
    state: visit.state,
    revision: visit.submission?.revision,
    receiptSequence: visit.receiptSequence,
    unsentPhotoIds: [...visit.missingPhotoIds, ...visit.lostPhotoIds],
    movementStates: visit.records.movements.map(({ state }) => state ?? 'pending'),
  }));
  assertEqualRows(`${name} > visits`, expectedVisits, actualVisits);
}

export async function checkOutbox({ device, name }: Phone): Promise<void> {
  assertEqual(`${name} > outbox`, [], await listStoredOutboxItems(device));
}
