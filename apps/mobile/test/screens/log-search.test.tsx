import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openLog, UNSIGNED_DAY } from './support/log-steps';
import { fillField, pressButton } from './support/user-steps';

test.each([
  { query: 'BETONAZ', expected: 'Prebehla betonáž.' },
  { query: 'omietka', expected: 'Nothing found' },
])('a search for $query shows "$expected"', async ({ query, expected }) => {
  await openLog(UNSIGNED_DAY);
  await pressButton('Search the log');

  await fillField('Text, material or machine', query);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
