import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createOpenMeteoWeatherSource } from '../../src/adapters/open-meteo-weather-source';
import { FakeClock } from '../support/fake-clock';

const QUERY = { lat: 48.3774, lng: 17.5872, recordedAt: '2027-01-08T06:42:00.000Z' };

/** 6:00 and 7:00 UTC on the day of `QUERY`. */
const HOURLY = {
  time: [1_799_388_000, 1_799_391_600],
  temperature_2m: [-4.1, -2.3],
  precipitation: [0, 0.4],
  wind_speed_10m: [9, 12.5],
  weather_code: [3, 71],
};

/** Without `body`, the server never responds. */
async function startFakeOpenMeteo({
  status = 200,
  body,
  timeoutMs,
}: {
  status?: number;
  body?: object;
  timeoutMs?: number;
}) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    if (body) response.writeHead(status).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const forecastUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    requests,
    source: createOpenMeteoWeatherSource({ forecastUrl, apiKey: 'key-1', clock: new FakeClock(), timeoutMs }),
  };
}

test('returns the values of the hour nearest to recordedAt', async () => {
  const { source } = await startFakeOpenMeteo({ body: { hourly: HOURLY } });

  expect(await source.fetchWeather(QUERY)).toEqual({
    tempC: -2.3,
    precipMm: 0.4,
    windKmh: 12.5,
    code: 71,
    source: 'provider',
  });
});

test('requests one GMT day in Unix time, with the key in a header', async () => {
  const { source, requests } = await startFakeOpenMeteo({ body: { hourly: HOURLY } });

  await source.fetchWeather(QUERY);

  expect(requests[0]?.headers['x-api-key']).toBe('key-1');
  expect(decodeURIComponent(requests[0]?.url ?? '')).toBe(
    '/v1/forecast?latitude=48.3774&longitude=17.5872&start_date=2027-01-08&end_date=2027-01-08' +
      '&hourly=temperature_2m,precipitation,wind_speed_10m,weather_code&timezone=GMT&timeformat=unixtime',
  );
});

test('uses the archive for a time that the forecast no longer covers', async () => {
  const { source, requests } = await startFakeOpenMeteo({ body: { hourly: HOURLY } });

  await source.fetchWeather({ ...QUERY, recordedAt: '2026-09-01T10:00:00.000Z' });

  expect(requests[0]?.url).toMatch(/^\/v1\/archive\?.*start_date=2026-09-01/);
});

test.for([
  { name: 'a null temperature', hourly: { ...HOURLY, temperature_2m: [-4.1, null] } },
  { name: 'a missing hour', hourly: { ...HOURLY, time: [0, 3600] } },
])('returns null for $name', async ({ hourly }) => {
  const { source } = await startFakeOpenMeteo({ body: { hourly } });

  expect(await source.fetchWeather(QUERY)).toBeNull();
});

test('keeps a null precipitation as null rather than 0', async () => {
  const { source } = await startFakeOpenMeteo({ body: { hourly: { ...HOURLY, precipitation: [null, null] } } });

  expect(await source.fetchWeather(QUERY)).toMatchObject({ tempC: -2.3, precipMm: null });
});

test.for([400, 429, 503])('throws for status %i', async (status) => {
  const { source } = await startFakeOpenMeteo({ status, body: { error: true, reason: 'refused' } });

  await expect(source.fetchWeather(QUERY)).rejects.toMatchObject({ code: `status ${status}` });
});

test('throws when no response arrives within timeoutMs', async () => {
  const { source } = await startFakeOpenMeteo({ timeoutMs: 20 });

  await expect(source.fetchWeather(QUERY)).rejects.toMatchObject({ name: 'TimeoutError' });
});
