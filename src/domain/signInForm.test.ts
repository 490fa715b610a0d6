import { createSignInSchema } from './signInForm';

function parseAddress(apiUrl, { allowsHttp = false } = {}) {
  return createSignInSchema(allowsHttp).safeParse({ username: 'l.conti', password: 'secret', apiUrl });
}

test.each([
  [' Office.Example.com/ ', 'https://office.example.com'],
  ['office.example.com:8443/tallyroute/', 'https://office.example.com:8443/tallyroute'],
  ['HTTPS://office.example.com', 'https://office.example.com'],
])('the address "%s" means %s', (text, expectedUrl) => {
  expect(parseAddress(text).data.apiUrl).toBe(expectedUrl);
});

test.each([
  ['', 'required'],
  ['my office', 'officeAddress.invalid'],
  ['https:/office.example.com', 'officeAddress.invalid'],
  ['ftp://office.example.com', 'officeAddress.invalid'],
  ['luca@office.example.com', 'officeAddress.invalid'],
  ['office.example.com?page=1', 'officeAddress.invalid'],
  ['office.example.com:port', 'officeAddress.invalid'],
  ['http://office.example.com', 'officeAddress.insecure'],
])('the address "%s" is refused with %s', (text, expectedMessage) => {
  expect(parseAddress(text).error.issues[0]).toMatchObject({ path: ['apiUrl'], message: expectedMessage });
});

test('a development build accepts HTTP', () => {
  expect(parseAddress('http://localhost:8080', { allowsHttp: true }).data.apiUrl).toBe(
    'http://localhost:8080',
  );
});
