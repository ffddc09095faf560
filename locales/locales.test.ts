import { en } from './en';
import { es } from './es';
import { createI18n } from './i18n';
import { zh } from './zh';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const listVariables = (text: string) => [...new Set(text.match(/{{\w+/g))].sort();
const englishTexts = new Map(flattenTexts(en));

describe.each(Object.entries({ en, es, zh }))('%s', (language, resources) => {
  const texts = new Map(flattenTexts(resources));

  test('has every key, with the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)) : [key],
    );
    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('uses the variables of the English text', () => {
    const mismatchedKeys = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      const omitCount = (variables: string[]) => variables.filter((variable) => variable !== '{{count').join();
      return omitCount(listVariables(text)) !== omitCount(listVariables(englishText));
    });
    expect(mismatchedKeys).toEqual([]);
  });
});

test('markup and placeholders in a name stay literal', () => {
  const name = '<b>50%</b> & {{name}} $t(common.ok)';
  expect(createI18n('en').t('home.sent.playing', { name })).toBe(`Playing “${name}”`);
});
