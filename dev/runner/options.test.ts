import { parseOptions } from './options';

test('the default ports are 8080 and 8081', () => {
  expect(parseOptions([])).toMatchObject({ apiPort: 8080, expoPort: 8081 });
});

test.each(['0', '65536', '80a'])('port %s is refused with the name of its option', (port) => {
  expect(() => parseOptions(['--api-port', port])).toThrow(`--api-port=${port} is not an integer`);
});

test('one port for both the server and Expo is refused', () => {
  expect(() => parseOptions(['--api-port', '8081'])).toThrow('--api-port and --expo-port are both 8081');
});
