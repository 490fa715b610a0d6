import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';

import { runCollector } from './collector';
import type { Adapters } from '../../../src/adapters/types';
import type { Schemas } from '../../../src/domain/types';
import { deleteUnusedPhotos } from '../../../src/services/photos';
import type { Runtime } from '../../../src/services/runtime';
import { createRuntime } from '../../../src/services/startup';
import { startSyncScheduler } from '../../../src/services/sync/scheduler';
import { createFakeDevice, type FakeDevice } from '../../fakes/device';
import { createFakePhotoFiles } from '../../fakes/photoFiles';
import { AppProcess } from '../appProcess';
import type { SimulationContext } from '../context';
import { API_URL } from '../httpMessage';

const MAX_CLOCK_OFFSETS_MS = [
  0,
  0,
  millisecondsInMinute,
  millisecondsInHour,
  millisecondsInDay,
  400 * millisecondsInDay,
];

/** A device whose storage outlives each launch of the app. A killed app is launched again. */
export class Phone {
  /** Null while the app is not running. */
  runtime: Runtime | null = null;
  device!: FakeDevice;
  private app?: AppProcess;
  private clockOffsetMs = 0;

  /** The first of `users` is the one who holds the phone. */
  constructor(
    readonly context: SimulationContext,
    readonly name: string,
    readonly users: [Schemas['UserInput'], Schemas['UserInput']],
  ) {}

  async installApp(sendRequest: Adapters['fetch']): Promise<void> {
    const { clock, random } = this.context;
    const getTimeMs = () => clock.timeMs + this.clockOffsetMs;
    this.device = await createFakeDevice({
      fetch: (input, init) => {
        this.scheduleKillDuringRequest();
        return sendRequest(input, init);
      },
      photoFiles: createFakePhotoFiles(new Map(), getTimeMs),
      getCurrentTime: () => new Date(getTimeMs()),
      startTimer: (callback, delayMs) => clock.startTimer(callback, delayMs),
      createUuid: () => random.createUuid(),
      getRandomNumber: () => random.getFraction(),
      logError: (error) => clock.reportError(error),
      defaultApiUrl: API_URL,
    });
    // These avoid the emulated file system's locks and temporary files, and change no result.
    this.device.adapters
      .openDatabase()
      .execSync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY');
    this.scheduleLaunch();
  }

  /** The collector then signs in as the other user. */
  swapUsers(): void {
    this.users.reverse();
    this.context.model.countAction('userSwitched');
  }

  returnToForeground(): void {
    this.device.conditions.setState({ isInForeground: false });
    this.device.conditions.setState({ isInForeground: true });
  }

  /** Decides the faults of one visit, at some moment of the next minutes. */
  scheduleDeviceFaults(deviceId: string): void {
    const { clock, faults, random, server } = this.context;
    clock.startTimer(
      async () => {
        if (this.device.conditions.getState().networkType !== 'none' && faults.injectFault('networkLost')) {
          this.disconnectNetwork();
        }
        if (faults.selectFault('clockChanged')) this.changeClock();
        if (faults.selectFault('tokenExpired')) {
          const sessions = await server.queryRows(
            'UPDATE sessions SET expires_at = $1 WHERE device_id = $2 AND expires_at > $1 RETURNING user_id',
            [new Date(clock.timeMs), deviceId],
          );
          if (sessions.length > 0) faults.countFault('tokenExpired');
        }
      },
      random.getInteger(0, 5 * millisecondsInMinute),
    );
  }

  private disconnectNetwork(): void {
    const { clock, random } = this.context;
    const { conditions } = this.device;
    conditions.setState({ networkType: 'none' });
    clock.startTimer(
      () => conditions.setState({ networkType: random.selectItem(['wifi', 'mobile']) }),
      random.getInteger(millisecondsInSecond, random.selectItem([millisecondsInMinute, millisecondsInHour])),
    );
  }

  private changeClock(): void {
    const { faults, random } = this.context;
    const maxOffsetMs = random.selectItem(MAX_CLOCK_OFFSETS_MS);
    const clockOffsetMs = random.getInteger(-maxOffsetMs, maxOffsetMs);
    if (clockOffsetMs !== this.clockOffsetMs) faults.countFault('clockChanged');
    this.clockOffsetMs = clockOffsetMs;
  }

  private scheduleKillDuringRequest(): void {
    const { app, context } = this;
    if (!app || !context.faults.selectFault('appKilledDuringRequest')) return;
    context.clock.startTimer(() => {
      if (app.isKilled) return;
      context.faults.countFault('appKilledDuringRequest');
      app.kill();
    }, 0);
  }

  private scheduleLaunch(): void {
    const { clock, random } = this.context;
    clock.startTimer(
      () => void this.launchApp(),
      random.getInteger(millisecondsInSecond, millisecondsInMinute),
    );
  }

  /** Starts what `<App>` starts. */
  private async launchApp(): Promise<void> {
    let stopScheduler: (() => void) | undefined;
    this.app = new AppProcess(this.device.adapters, this.context.faults, () => {
      stopScheduler?.();
      this.runtime = null;
      this.scheduleLaunch();
    });
    const { adapters } = this.app;
    try {
      const runtime = await createRuntime(adapters);
      this.runtime = runtime;
      stopScheduler = startSyncScheduler(runtime);
      await deleteUnusedPhotos(runtime);
      await runCollector({ ...this.context, phone: this, runtime });
    } catch (error) {
      adapters.logError(error);
    }
  }
}
