import { get, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { stopProcess } from '../../dev/childProcess';
import { startExpoCli, waitForPreview } from '../../dev/runner/expo';
import { findFreePort } from '../../dev/runner/network';

/** Serves the preview for the whole run, and passes its origin to the workers as PREVIEW_ORIGIN. */
export default async function startPreviewServer(): Promise<() => Promise<void>> {
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  // CI=1 turns off file watching, so that an edit cannot reload the app during a test.
  const expo = await startExpoCli(['start', '--localhost', '--port', String(port)], { CI: '1' }, [
    'ignore',
    'ignore',
    'inherit',
  ]);
  await waitForPreview(expo, `${origin}/preview.html`);
  await compileBundle(`${origin}/dev/preview/index.bundle?platform=web`);
  process.env.PREVIEW_ORIGIN = origin;
  return () => stopProcess(expo);
}

/** Keeps the first compilation out of a test's timeout. It can also outlast the 5-minute limit of `fetch`. */
async function compileBundle(bundleUrl: string): Promise<void> {
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    get(bundleUrl, resolve).on('error', reject),
  );
  const body = await readText(response);
  if (response.statusCode !== 200)
    throw new Error(`status=${response.statusCode} from ${bundleUrl}: ${body}`);
}
