import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openTab } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { pressButton } from './support/user-steps';

test.each([
  { fontScale: 1.2, expectedScale: 1.2 },
  { fontScale: 2, expectedScale: 1.4 },
])('the shift panel scales by $expectedScale at font scale $fontScale', async ({ fontScale, expectedScale }) => {
  await renderApp({ window: { fontScale } });

  expect(screen.getByText('Check in')).toHaveStyle({ fontSize: 19 * expectedScale, lineHeight: 24 * expectedScale });
});

test('the rows of a sheet with a title stop at font scale 1.6', async () => {
  await renderApp({ window: { fontScale: 2 } });
  await openTab('Profile');

  await pressButton(/^Appearance/);

  expect(screen.getByText('Dark')).toHaveStyle({ fontSize: 17 * 1.6 });
});

test('the system does not scale a text a second time', async () => {
  await renderApp();

  expect(screen.getByText('Check in')).toHaveProp('allowFontScaling', false);
});

test.each([
  { label: 'Password', expectedScale: 2 },
  { label: 'E-mail', expectedScale: 1.4 },
])('the $label field stops at font scale $expectedScale', async ({ label, expectedScale }) => {
  await renderApp({ session: null, window: { fontScale: 3 } });

  expect(screen.getByLabelText(label)).toHaveStyle({ fontSize: 17 * expectedScale });
});

test('the system does not scale a field a second time', async () => {
  await renderApp({ session: null });

  expect(screen.getByLabelText('E-mail')).toHaveProp('allowFontScaling', false);
});
