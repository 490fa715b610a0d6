import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { MAX_PORT, parseIntegerOption } from '../integerOption';
import { SetupError } from '../setupError';

const USAGE = 'The options, after "--", are --seed NUMBER, --visits COUNT, --port PORT.';
const MAX_SEED = 999_999_999;
const MAX_VISIT_COUNT = 50_000;

export function parseOptions(args: string[]) {
  try {
    const { seed, visits, port } = parseArgs({
      args,
      options: {
        seed: { type: 'string', default: String(randomInt(1, MAX_SEED)) },
        visits: { type: 'string', default: '1000' },
        port: { type: 'string' },
      },
    }).values;
    return {
      seed: parseIntegerOption('seed', seed, MAX_SEED),
      visitCount: parseIntegerOption('visits', visits, MAX_VISIT_COUNT),
      port: port === undefined ? undefined : parseIntegerOption('port', port, MAX_PORT),
    };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}. ${USAGE}`);
  }
}
