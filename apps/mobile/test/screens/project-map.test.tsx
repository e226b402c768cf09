import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { GEOCODING, moveMap, openNewProject } from './support/project-steps';
import type { RenderOptions } from './support/render-app';
import { fillField, pressButton, sendEvent } from './support/user-steps';

describe('the map', () => {
  test('suggests the address of the pin', async () => {
    await openNewProject({ settings: { position: 'no_fix' }, responses: { findAddress: GEOCODING } });

    await moveMap();

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Hlavná 1, Senec');
  });

  test('keeps a typed address', async () => {
    await openNewProject({ responses: { findAddress: GEOCODING } });
    await fillField('Address', 'Parcela 12');

    await moveMap();

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Parcela 12');
  });

  test("warns that a typed address leaves the pin at the phone's position", async () => {
    await openNewProject({ responses: { findAddress: GEOCODING } });

    await fillField('Address', 'Parcela 12');

    expect(screen.getByText(/^The pin is where you are now/)).toBeOnTheScreen();
  });

  test('removes the warning about the pin when it is moved', async () => {
    await openNewProject({ responses: { findAddress: GEOCODING } });
    await fillField('Address', 'Parcela 12');

    await moveMap();

    expect(screen.queryByText(/^The pin is where you are now/)).toBeNull();
  });

  test('shows the coordinates when the lookup fails', async () => {
    await openNewProject({ settings: { isAirplaneMode: true } });

    await moveMap();

    expect(screen.getByPlaceholderText('48.20000, 17.40000')).toHaveDisplayValue('');
  });

  test('says when its tiles do not load', async () => {
    await openNewProject({ settings: { position: 'no_fix' } });

    await sendEvent(screen.getByTestId('site-map'), 'loadError');

    expect(screen.getByText('The map did not load')).toBeOnTheScreen();
    expect(screen.getByText('Use your location.')).toBeOnTheScreen();
  });

  test.each([
    { settings: { locationPermission: 'denied' }, expected: 'Allow location to find yourself on the map' },
    { settings: { position: 'services_off' }, expected: 'Could not find your location. Move the map instead.' },
  ] as const)('answers "Use my location" with "$expected"', async ({ settings, expected }) => {
    await openNewProject({ settings });

    await pressButton('Use my location');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the address search', () => {
  async function searchAddress(options: RenderOptions): Promise<void> {
    await openNewProject(options);
    await pressButton('Search address');
    await fillField('Town or address', 'senec');
  }

  test('moves the pin to the chosen match', async () => {
    const matches = [{ address: 'Senec', district: 'Senec', lat: 48.2, lng: 17.4 }];
    await searchAddress({ responses: { searchAddresses: { matches } } });

    await pressButton('Senec, Senec district');

    expect(screen.getByTestId('site-map')).toHaveProp('center', { lat: 48.2, lng: 17.4 });
  });

  test('says when nothing matches', async () => {
    await searchAddress({ responses: { searchAddresses: { matches: [] } } });

    expect(screen.getByText(/^We could not find that address/)).toBeOnTheScreen();
  });

  test('says offline that it needs a connection', async () => {
    await searchAddress({ settings: { isAirplaneMode: true } });

    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  });
});
