import { expect, test } from 'vitest';
import { createClimateWeatherSource } from '../../src/adapters/climate-weather-source';

const source = createClimateWeatherSource();
const TRNAVA = { lat: 48.3774, lng: 17.5872 };
const POPRAD = { lat: 49.05, lng: 20.3 };

test("returns the nearest station's January normals without a weather code", async () => {
  const weather = await source.fetchWeather({ ...TRNAVA, recordedAt: '2027-01-08T14:00:00.000Z' });

  expect(weather).toEqual({ tempC: 3.1, precipMm: 0.05, windKmh: 13.7, code: null, source: 'climate' });
});

test.for([
  { name: 'minimum', recordedAt: '2027-08-10T02:00:00.000Z', tempC: 10.5 },
  { name: 'mean', recordedAt: '2027-08-10T08:00:00.000Z', tempC: 17.1 },
  { name: 'maximum', recordedAt: '2027-08-10T14:00:00.000Z', tempC: 23.7 },
])('reaches the daily $name at $recordedAt', async ({ recordedAt, tempC }) => {
  expect(await source.fetchWeather({ ...POPRAD, recordedAt })).toMatchObject({ tempC });
});

test('has no value farther than 200 km from a station', async () => {
  expect(await source.fetchWeather({ lat: 50.08, lng: 14.42, recordedAt: '2027-01-08T14:00:00.000Z' })).toBeNull();
});
