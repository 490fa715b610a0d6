import { createI18n } from '.';

afterEach(() => jest.restoreAllMocks());

test.each(['en', 'it'])('%s plurals work without Intl.PluralRules, which Hermes lacks', (language) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const i18n = createI18n(language);
  i18n.addResources(language, 'test', { form_one: 'singular', form_other: 'plural' });

  const forms = [0, 1, 2].map((count) => i18n.t('test:form', { count }));

  expect(forms).toEqual(['plural', 'singular', 'plural']);
});
