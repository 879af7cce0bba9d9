import fc from 'fast-check';
import { LANGUAGES } from '@/core/text/language';
import { createI18n } from '@/i18n/createI18n';
import { en } from '@/i18n/en';
import { es } from '@/i18n/es';
import { SPECIAL_CHARACTER_TEXT } from '../../support/builders';

const PLACEHOLDER = /{{(.+?)}}/g;
const USER_TEXTS = [
  SPECIAL_CHARACTER_TEXT,
  '$t(x)',
  '$t(common.save)',
  '{{to}}',
  '{{- name}}',
  "$` $' $1 $$",
];

/** Flattens nested translations into `[dotted key, text]` pairs. */
function listTexts(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listTexts(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text) {
  return [...text.matchAll(PLACEHOLDER)].map(([, placeholder]) => placeholder).sort();
}

const TEXTS = { en: listTexts(en), es: listTexts(es) };

test('both languages have the same keys with the same placeholders', () => {
  const describeTexts = (texts) =>
    Object.fromEntries(texts.map(([key, text]) => [key, listPlaceholders(text)]));
  expect(describeTexts(TEXTS.es)).toEqual(describeTexts(TEXTS.en));
});

test.each(LANGUAGES)('no %s text is blank', (language) => {
  expect(TEXTS[language].filter(([, text]) => text.trim() === '')).toEqual([]);
});

describe.each([
  ['with Intl.PluralRules', true],
  ['without Intl.PluralRules, as on Hermes', false],
])('%s', (_, hasPluralRules) => {
  const { PluralRules } = Intl;
  beforeAll(() => {
    if (!hasPluralRules) delete Intl.PluralRules;
  });
  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    ['en', ['0 rounds', '1 round', '2 rounds']],
    ['es', ['0 rondas', '1 ronda', '2 rondas']],
  ])('%s selects the singular and the plural', (language, expected) => {
    const { t } = createI18n(language);
    expect([0, 1, 2].map((count) => t('circuit.roundCount', { count }))).toEqual(expected);
  });

  test('a count of 0 selects its own text', () => {
    expect(createI18n('en').t('circuit.roundRest', { count: 0 })).toBe('No rest between rounds');
  });

  describe.each(LANGUAGES)('in %s', (language) => {
    const isTextPlaceholder = (placeholder) => placeholder !== 'count' && !placeholder.includes(',');
    const texts = TEXTS[language].filter(([, text]) => listPlaceholders(text).every(isTextPlaceholder));

    test.each(USER_TEXTS)('every text placeholder shows %s unchanged', (userText) => {
      const { t } = createI18n(language);
      for (const [key, text] of texts) {
        const values = Object.fromEntries(
          listPlaceholders(text).map((name) => [name, `${userText} ${name}`]),
        );
        expect(t(key, values)).toBe(text.replace(PLACEHOLDER, (_match, name) => values[name]));
      }
    });
  });

  test('any two values are interpolated independently', () => {
    const { t } = createI18n('en');
    const unit = fc.constantFrom('{{', '}}', '{', 'to', 'from', '$t(', ')', 'common.save', '$', '&', ' ');
    fc.assert(
      fc.property(fc.string({ unit }), fc.string({ unit }), (from, to) => {
        const [start, , middle, , end] = en.transfer.exerciseRenamed.split(PLACEHOLDER);
        expect(t('transfer.exerciseRenamed', { from, to })).toBe(start + from + middle + to + end);
      }),
    );
  });
});
