import { parseArgs } from 'node:util';

import { MAX_PORT, parseIntegerOption } from '../integerOption';
import { SetupError } from '../setupError';

const USAGE = 'The options, after "--", are --api-port PORT, --expo-port PORT, --reset.';

export function parseOptions(args: string[]) {
  try {
    const { values } = parseArgs({
      args,
      options: {
        fake: { type: 'boolean', default: false },
        reset: { type: 'boolean', default: false },
        'api-port': { type: 'string', default: '8080' },
        'expo-port': { type: 'string', default: '8081' },
      },
    });
    if (values['api-port'] === values['expo-port']) {
      throw new Error(`--api-port and --expo-port are both ${values['api-port']}`);
    }
    return {
      usesFakeServer: values.fake,
      resetsDatabase: values.reset,
      apiPort: parseIntegerOption('api-port', values['api-port'], MAX_PORT),
      expoPort: parseIntegerOption('expo-port', values['expo-port'], MAX_PORT),
    };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}. ${USAGE}`);
  }
}
