import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { isRunning, startProcess } from '../childProcess';
import { SetupError } from '../setupError';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 500;

const HAS_DISPLAY =
  process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);

/** The defaults let the CLI run with no internet, Expo account or display. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: HAS_DISPLAY ? '0' : '1',
  ...process.env,
};

/** Only the interactive CLI prints a QR code and reads keys. */
export const IS_EXPO_INTERACTIVE =
  process.stdout.isTTY && !process.env.CI && EXPO_ENVIRONMENT.EXPO_UNSTABLE_HEADLESS === '0';

export function startExpoCli(
  args: string[],
  environment: Record<string, string> = {},
  stdio: SpawnOptions['stdio'] = 'inherit',
): Promise<ChildProcess> {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...EXPO_ENVIRONMENT, ...environment },
    stdio,
  });
}

export async function waitForPreview(expo: ChildProcess, previewUrl: string): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (isRunning(expo) && !signal.aborted) {
    const response = await fetch(previewUrl, { method: 'HEAD', signal }).catch(() => null);
    if (response?.ok) return;
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new SetupError(`Expo does not serve ${previewUrl}: see its output above.`);
}
