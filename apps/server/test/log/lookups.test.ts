import { EventEmitter, once } from 'node:events';
import { describe, expect, vi } from 'vitest';
import { pullEntities } from '../support/pull-records';
import { test } from '../support/server-test';
import { createCheckInInput, getInstant, OFF_SITE_FIX } from '../support/test-inputs';
import { createTestLogEntry } from '../support/test-records';

const SITE_QUERY = { lat: 48.3774, lng: 17.5872, recordedAt: '2027-01-08T11:42:00.000Z' };

describe('weather of a log entry', () => {
  test('is looked up for the site at the recording time', async ({ server, manager, projectId }) => {
    await createTestLogEntry(manager, projectId, { fix: OFF_SITE_FIX });

    expect(server.weatherSource.queries).toEqual([SITE_QUERY]);
    expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ weather: { tempC: 4, source: 'provider' } }]);
  });

  test('is looked up for noon of a backdated day', async ({ server, manager, projectId }) => {
    await createTestLogEntry(manager, projectId, { day: '2027-01-05', createdAt: getInstant('18:00') });

    expect(server.weatherSource.queries).toMatchObject([{ recordedAt: '2027-01-05T11:00:00.000Z' }]);
  });

  test('is null when the source fails', async ({ server, manager, projectId }) => {
    server.weatherSource.isFailing = true;

    await createTestLogEntry(manager, projectId);

    expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ weather: null }]);
  });

  test("does not block the company's other writes while it is looked up", async ({
    server,
    manager,
    worker,
    projectId,
  }) => {
    const lookup = new EventEmitter();
    vi.spyOn(server.weatherSource, 'fetchWeather').mockImplementation(async () => {
      lookup.emit('start');
      await once(lookup, 'finish');
      return server.weatherSource.result;
    });
    const pendingEntry = createTestLogEntry(manager, projectId);
    await once(lookup, 'start');

    const response = await worker.checkIn(createCheckInInput(projectId));
    lookup.emit('finish');
    await pendingEntry;

    expect(response.status).toBe(200);
    expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ weather: { tempC: 4 } }]);
  });
});

describe('address of an off-site log entry', () => {
  test('is only the town', async ({ manager, projectId }) => {
    await createTestLogEntry(manager, projectId, { fix: OFF_SITE_FIX });

    expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ isOffSite: true, address: 'Trnava' }]);
  });

  test('is null when the geocoder fails', async ({ server, manager, projectId }) => {
    server.geocoder.isFailing = true;

    await createTestLogEntry(manager, projectId, { fix: OFF_SITE_FIX });

    expect(await pullEntities(manager, 'logEntry')).toMatchObject([{ isOffSite: true, address: null }]);
  });
});

describe('GET /weather', () => {
  test('returns the value of the source', async ({ worker }) => {
    const response = await worker.getWeather(SITE_QUERY);

    expect(response.body).toEqual({ tempC: 4, precipMm: 0, windKmh: 12, code: 2, source: 'provider' });
  });

  test('answers weather_unavailable and reports a failing source once', async ({ server, worker }) => {
    server.weatherSource.isFailing = true;

    const response = await worker.getWeather(SITE_QUERY);

    expect(response).toMatchObject({ status: 503, body: { code: 'weather_unavailable' } });
    expect(server.errorReporter.reports).toMatchObject([{ operation: 'lookUpWeather' }]);
  });
});
