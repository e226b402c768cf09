import { expect, jest, test } from '@jest/globals';
import { Appearance } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import { appearance } from '../../src/platform/native/appearance';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

test.each([
  { name: 'the best match', match: { languageTag: 'en', isRTL: false }, expected: 'en' },
  { name: 'Slovak without a match', match: undefined, expected: 'sk' },
])('getLanguage returns $name', ({ match, expected }) => {
  jest.mocked(findBestLanguageTag).mockReturnValue(match);

  expect(appearance.getLanguage()).toBe(expected);
});

test.each([
  { systemScheme: 'dark', expected: 'dark' },
  { systemScheme: null, expected: 'light' },
] as const)('maps the system colour scheme $systemScheme to $expected', ({ systemScheme, expected }) => {
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(systemScheme);

  expect(appearance.getColorScheme()).toBe(expected);
});
