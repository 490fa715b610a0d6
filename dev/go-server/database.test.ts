import { getDatabaseUrl } from './database';

afterEach(() => jest.restoreAllMocks());

test.each(['localhost:5433', 'postgres://localhost:port'])(
  'DATABASE_URL=%s is refused with its format',
  (url) => {
    jest.replaceProperty(process, 'env', { DATABASE_URL: url });

    expect(() => getDatabaseUrl('tallyroute')).toThrow('set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT');
  },
);
