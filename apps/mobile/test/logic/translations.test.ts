import { COMMANDS, ERROR_STATUSES, type Language, LANGUAGES } from '@logbook/domain';
import { describe, expect, test } from 'vitest';
import { createI18n } from '../../src/i18n/create-i18n';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;
const FORMAT_NAME_PATTERN = /, \w+(?=\}\})/g;
const PLACEHOLDER_PATTERN = /\{\{\w+\}\}|\{#\w+\}|<\/?\w+>/g;

/** Slovak `many` is for fractions, and every count is an integer. */
const PLURAL_SUFFIXES: Record<Language, string[]> = { sk: ['_one', '_few', '_other'], en: ['_one', '_other'] };

function flattenTexts(node: object, keyPrefix = ''): { key: string; text: string }[] {
  return Object.entries(node).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' ? [{ key: keyPrefix + name, text: value }] : flattenTexts(value, `${keyPrefix}${name}.`),
  );
}

function listTexts(language: Language) {
  return flattenTexts(createI18n(language).getResourceBundle(language, 'translation') as object);
}

/** Returns each key without its plural suffix, followed by its placeholders. A plural form may omit the count. */
function listSignatures(language: Language): Set<string> {
  const signatures = listTexts(language).map(({ key, text }) => {
    const placeholders =
      text.replace('{{count}}', '').replace(FORMAT_NAME_PATTERN, '').match(PLACEHOLDER_PATTERN) ?? [];
    return [key.replace(PLURAL_SUFFIX_PATTERN, ''), ...placeholders.sort()].join(' ');
  });
  return new Set(signatures);
}

test('Slovak and English have the same keys and placeholders', () => {
  expect(listSignatures('en')).toEqual(listSignatures('sk'));
});

describe.for(LANGUAGES)('%s', (language) => {
  const keys = listTexts(language).map(({ key }) => key);
  const listMissingKeys = (expectedKeys: string[]) => expectedKeys.filter((key) => !keys.includes(key));

  test('has no empty text', () => {
    expect(listTexts(language).filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  test('has every plural form of each text with a count', () => {
    const expectedKeys = listTexts(language)
      .filter(({ key, text }) => PLURAL_SUFFIX_PATTERN.test(key) || text.includes('{{count}}'))
      .flatMap(({ key }) => PLURAL_SUFFIXES[language].map((suffix) => key.replace(PLURAL_SUFFIX_PATTERN, '') + suffix));

    expect(listMissingKeys(expectedKeys)).toEqual([]);
  });

  test('has a text for every error code', () => {
    expect(listMissingKeys(Object.keys(ERROR_STATUSES).map((code) => `errors.${code}`))).toEqual([]);
  });

  test('has a title for every command', () => {
    expect(listMissingKeys(Object.keys(COMMANDS).map((name) => `commands.${name}`))).toEqual([]);
  });
});

test.for([
  { count: 0, expected: '0\u00a0záznamov' },
  { count: 1, expected: '1\u00a0záznam' },
  { count: 3, expected: '3\u00a0záznamy' },
  { count: 5, expected: '5\u00a0záznamov' },
])('inflects $expected', ({ count, expected }) => {
  expect(createI18n('sk').t('log.entryCount', { count })).toBe(expected);
});

test.for([
  { total: 3, expected: 'Fotka 1 z\u00a03' },
  { total: 4, expected: 'Fotka 1 zo\u00a04' },
  { total: 11, expected: 'Fotka 1 z\u00a011' },
  { total: 17, expected: 'Fotka 1 zo\u00a017' },
  { total: 24, expected: 'Fotka 1 z\u00a024' },
  { total: '60+', expected: 'Fotka 1 zo\u00a060+' },
  { total: 120, expected: 'Fotka 1 zo\u00a0120' },
  { total: 1400, expected: 'Fotka 1 z\u00a01400' },
])('chooses the Slovak preposition before $total', ({ total, expected }) => {
  expect(createI18n('sk').t('photos.position', { number: 1, total })).toBe(expected);
});

test('joins a one-letter Slovak word to the next one with a no-break space', () => {
  expect(createI18n('sk').t('common.quotation', { text: 'betón a štrk' })).toBe('„betón a\u00a0štrk“');
});
