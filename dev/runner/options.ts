import { parseArgs } from 'node:util';

import { SetupError } from '../setupError';

const USAGE = 'Options: --api-port PORT, --expo-port PORT, --reset.';
const MAX_PORT = 65_535;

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
    return {
      usesFakeServer: values.fake,
      resetsDatabase: values.reset,
      apiPort: parsePort('api-port', values['api-port']),
      expoPort: parsePort('expo-port', values['expo-port']),
    };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}. ${USAGE}`);
  }
}

function parsePort(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_PORT) {
    throw new Error(`--${optionName}=${text} is not an integer from 1 to ${MAX_PORT}`);
  }
  return Number(text);
}
