import { describe, expect, onTestFinished, vi } from 'vitest';
import { editDraftManually, retryDraft } from '../../apps/mobile/src/features/log/drafts/draft-actions';
import { getInstant } from '../../apps/server/test/support/test-inputs';
import { respondAsCaptivePortal, respondWithBody, respondWithError, withholdResponse } from './support/interceptors';
import { getDraft, processTypedDraft } from './support/phone-actions';
import { test } from './support/sync-test';

const FORMAL_TEXT = 'Prebehla betonáž v objeme 3 m³. Rýpadlo pracovalo do poludnia.';

test('ends processing in a draft, and saves no entry', async ({ openPhone, manager, projectId }) => {
  const phone = await openPhone(manager);

  await processTypedDraft(phone, projectId);

  const form = { formalText: FORMAL_TEXT, materials: [{ name: 'Betón', qtyText: '3' }], weather: { tempC: 4 } };
  expect(await phone.listDrafts()).toMatchObject([{ status: 'draft', form }]);
  expect(await phone.listRecords('logEntry')).toEqual([]);
});

describe('a draft made offline', () => {
  test('stays queued', async ({ openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    phone.setAirplaneMode(true);

    await processTypedDraft(phone, projectId);

    expect(await phone.listDrafts()).toMatchObject([{ status: 'processing' }]);
  });

  test('is processed automatically after a restart and a reconnection', async ({ openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    phone.setAirplaneMode(true);
    await processTypedDraft(phone, projectId);
    await phone.restartApp();

    phone.setAirplaneMode(false);

    await expect.poll(() => phone.listDrafts()).toMatchObject([{ status: 'draft', form: { formalText: FORMAL_TEXT } }]);
  });

  test('gets the weather of its recording time', async ({ server, openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    phone.setAirplaneMode(true);
    phone.clock.setNow(getInstant('8:15'));
    await processTypedDraft(phone, projectId);
    phone.clock.setNow(getInstant('20:00'));

    phone.setAirplaneMode(false);

    await expect.poll(() => server.weatherSource.queries).toMatchObject([{ recordedAt: '2027-01-08T07:15:00.000Z' }]);
  });
});

describe('the formatter', () => {
  test.for([
    { cause: 'its failure', interceptor: respondWithError('formatter_failed') },
    { cause: 'output of the wrong shape', interceptor: respondWithBody('{"formalText":7}') },
    { cause: 'malformed JSON', interceptor: respondWithBody('{"formalText":"Prebehla') },
  ])(
    'marks the draft failed and keeps the transcript after $cause',
    async ({ interceptor }, { openPhone, manager, projectId }) => {
      const phone = await openPhone(manager);
      phone.proxy.interceptRequests('formatTranscript', interceptor);

      await processTypedDraft(phone, projectId);

      expect(await phone.listDrafts()).toMatchObject([
        { status: 'failed', failure: 'formatter', typedText: 'liali sme betón' },
      ]);
    },
  );

  test('marks the draft failed and keeps the transcript after 30 s', async ({ openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    const requestArrival = new Promise<void>((resolve) => {
      phone.proxy.interceptRequests('formatTranscript', (...parameters) => {
        resolve();
        return withholdResponse(...parameters);
      });
    });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());

    await Promise.all([processTypedDraft(phone, projectId), requestArrival.then(() => vi.advanceTimersByTime(30_000))]);

    expect(await phone.listDrafts()).toMatchObject([{ status: 'failed', typedText: 'liali sme betón' }]);
  });

  test('leaves the draft queued behind a Wi-Fi sign-in page', async ({ openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    phone.proxy.interceptRequests('*', respondAsCaptivePortal);

    await processTypedDraft(phone, projectId);

    expect(await phone.listDrafts()).toMatchObject([{ status: 'processing' }]);
  });

  test('formats a failed draft on a retry', async ({ server, openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    server.logFormatter.isFailing = true;
    const draftId = await processTypedDraft(phone, projectId);
    server.logFormatter.isFailing = false;

    await retryDraft(phone.runtime, draftId);
    await phone.dictation.requestProcessing();

    expect(await getDraft(phone, draftId)).toMatchObject({ failure: null, form: { formalText: FORMAL_TEXT } });
  });

  test('does not overwrite a draft that its author began to edit manually', async ({
    openPhone,
    manager,
    projectId,
  }) => {
    const phone = await openPhone(manager);
    phone.setAirplaneMode(true);
    const draftId = await processTypedDraft(phone, projectId);
    phone.setAirplaneMode(false);
    const releaseResponse = await phone.proxy.holdNextResponse('formatTranscript');

    await editDraftManually(phone.runtime, draftId);
    releaseResponse();
    await phone.dictation.requestProcessing();

    expect(await getDraft(phone, draftId)).toMatchObject({ form: { formalText: 'liali sme betón', materials: [] } });
  });
});

describe('the weather', () => {
  test.for([
    { cause: 'a failure', interceptor: respondWithError('weather_unavailable') },
    { cause: 'a response of the wrong shape', interceptor: respondWithBody('{"isSignedIn":false}') },
  ])('is left out of the draft after $cause', async ({ interceptor }, { openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);
    phone.proxy.interceptRequests('getWeather', interceptor);

    await processTypedDraft(phone, projectId);

    expect(await phone.listDrafts()).toMatchObject([{ status: 'draft', form: { weather: null } }]);
  });

  test('of a backdated draft is for the site at noon of its day', async ({ server, openPhone, manager, projectId }) => {
    const phone = await openPhone(manager);

    await processTypedDraft(phone, projectId, '2027-01-05');

    expect(server.weatherSource.queries).toEqual([
      { lat: 48.3774, lng: 17.5872, recordedAt: '2027-01-05T11:00:00.000Z' },
    ]);
  });
});
