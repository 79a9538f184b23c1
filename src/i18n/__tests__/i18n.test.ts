import { createI18n, resolveLanguage } from '../createI18n';
import { en } from '../locales/en';
import { ptBR } from '../locales/ptBR';

function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{.*?}}/g) ?? []).map(placeholder => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test.each([
  [['pt-PT'], 'pt-BR'],
  [['en-GB', 'pt-BR'], 'en'],
  [['es-AR', 'en-US'], 'en'],
  [['es-AR'], 'pt-BR'],
  [[], 'pt-BR'],
])('a device set to %j gets %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(en).sort()).toEqual(listPlaceholders(ptBR).sort());
});

test('English shows money in the Brazilian format', () => {
  expect(createI18n('en').t('verdicts.belowFloor.message', { floorGap: '1234.555' })).toBe(
    'R$\u00a01.234,56 short',
  );
});

test('a title that looks like a placeholder stays text', () => {
  const title = '{{count}} $t(appName) $&';

  expect(createI18n('en').t('calculations.deleteNamed', { title })).toBe(`Delete ${title}`);
});
