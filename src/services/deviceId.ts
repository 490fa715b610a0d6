// The id is in the same database as the receipt counter, so a counter that restarts gets a new series.
// A backup copies that database to another phone, but not secure storage, which holds a copy of the id.
import type { Adapters, Database } from '../adapters/types';
import { deleteCachedSession } from './auth/sessionStorage';
import { getMetadata, setMetadata } from '../db/repositories/metadataRepository';

/** Creates the id on the first launch, and replaces one that came from another phone's backup. */
export async function loadDeviceId(db: Database, adapters: Adapters): Promise<string> {
  const device = getMetadata(db, 'device');
  if (!device?.hasSecureCopy) {
    const id = device?.id ?? adapters.createUuid();
    const hasSecureCopy = adapters.allowsBackup && (await saveSecureCopy(adapters, id));
    setMetadata(db, 'device', { id, hasSecureCopy });
    return id;
  }
  if (!(await isSecureCopyAbsent(adapters, device.id))) return device.id;

  // Secure storage that cannot return a new value is failing, and proves nothing about the old one.
  const id = adapters.createUuid();
  if (!(await saveSecureCopy(adapters, id))) return device.id;

  // Continuing offline would number receipts in the other phone's series. Only a sign-in replaces it.
  await deleteCachedSession(adapters);
  setMetadata(db, 'device', { id, hasSecureCopy: true });
  return id;
}

/** Returns whether the copy can be read back. */
async function saveSecureCopy({ secureStorage, logError }: Adapters, deviceId: string): Promise<boolean> {
  try {
    await secureStorage.setItem(getSecureKey(deviceId), deviceId);
    return (await secureStorage.getItem(getSecureKey(deviceId))) === deviceId;
  } catch (error) {
    logError(error);
    return false;
  }
}

/** False when secure storage throws. */
async function isSecureCopyAbsent({ secureStorage, logError }: Adapters, deviceId: string): Promise<boolean> {
  return (await secureStorage.getItem(getSecureKey(deviceId)).catch(logError)) === null;
}

/** One key for each id, so that saving a new copy never overwrites the old one. */
function getSecureKey(deviceId: string): string {
  return `device.${deviceId}`;
}
