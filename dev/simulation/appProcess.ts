import type { FaultInjector, FaultName } from './faults';
import type { Adapters, Database } from '../../src/adapters/types';

export class AppKilledError extends Error {}

/**
 * One launch of the app. It can be killed before any write. After that, each write and each request
 * throws, and no timer fires, so the old runtime cannot affect the next launch.
 */
export class AppProcess {
  isKilled = false;
  readonly adapters: Adapters;

  constructor(
    device: Adapters,
    private readonly faults: Pick<FaultInjector, 'injectFault'>,
    private readonly onKill: () => void,
  ) {
    this.adapters = {
      ...device,
      openDatabase: () => this.guardDatabase(device.openDatabase()),
      keyValueStorage: this.guardStorage(device.keyValueStorage, 'appKilledAtKeyValueWrite'),
      secureStorage: this.guardStorage(device.secureStorage, 'appKilledAtTokenWrite'),
      photoFiles: {
        ...device.photoFiles,
        importPicture: this.guardAsyncCall(device.photoFiles.importPicture, 'appKilledAtPhotoWrite'),
        deletePhoto: this.guardCall(device.photoFiles.deletePhoto, 'appKilledAtPhotoWrite'),
      },
      fetch: this.guardAsyncCall(device.fetch),
      startTimer: (callback, delayMs) => device.startTimer(() => this.isKilled || callback(), delayMs),
      logError: (error) => error instanceof AppKilledError || device.logError(error),
    };
  }

  kill(): void {
    this.isKilled = true;
    this.onKill();
  }

  private guardDatabase(db: Database): Database {
    return {
      execSync: this.guardCall(db.execSync.bind(db), 'appKilledAtSqliteWrite'),
      runSync: this.guardCall(db.runSync.bind(db), 'appKilledAtSqliteWrite'),
      getFirstSync: db.getFirstSync.bind(db),
      getAllSync: db.getAllSync.bind(db),
      withTransactionSync: (task) =>
        db.withTransactionSync(() => {
          task();
          this.assertRunning('appKilledAtSqliteCommit');
        }),
    };
  }

  private guardStorage<Storage extends Adapters['secureStorage']>(
    storage: Storage,
    faultName: FaultName,
  ): Storage {
    return {
      ...storage,
      setItem: this.guardAsyncCall(storage.setItem, faultName),
      removeItem: this.guardAsyncCall(storage.removeItem, faultName),
    };
  }

  private guardCall<Args extends unknown[], Result>(call: (...args: Args) => Result, faultName?: FaultName) {
    return (...args: Args): Result => {
      this.assertRunning(faultName);
      return call(...args);
    };
  }

  private guardAsyncCall<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
    faultName?: FaultName,
  ) {
    return async (...args: Args): Promise<Result> => this.guardCall(call, faultName)(...args);
  }

  private assertRunning(faultName?: FaultName): void {
    if (!this.isKilled && faultName && this.faults.injectFault(faultName)) this.kill();
    if (this.isKilled) throw new AppKilledError('the app process is killed');
  }
}
