import * as english from './locales/en';
import * as italian from './locales/it';

function listPlaceholders(translations) {
  if (typeof translations === 'string') return (translations.match(/{{\w+}}|<\w+>/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(translations).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('Italian has the same keys and placeholders as English', () => {
  expect(listPlaceholders(italian)).toEqual(listPlaceholders(english));
});
