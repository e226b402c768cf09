import { ERROR_STATUSES, type ErrorCode, type Role } from '@logbook/domain';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../apps/server/dev/demo-accounts';
import type { Phone } from '../browser/open-phone';
import { fillField, pressButton } from '../browser/phone-steps';
import type { Demo } from '../browser/start-demo';

const PREFETCH_IDLE_MS = 1500;

export const UPLOAD_URL_PATTERN = /\/photos\/[^/]+\/[^/]+\/[^/]+\.jpg$/;

/** Answers the requests that match `urlPattern` with the error `code`, until `phone.unrouteAll()`. */
export async function rejectRequests(phone: Phone, urlPattern: string | RegExp, code: ErrorCode): Promise<void> {
  await phone.route(urlPattern, (route) =>
    route.fulfill({ status: ERROR_STATUSES[code], json: { code, message: 'injected error' } }),
  );
}

/** Leaves the requests that match `urlPattern` without a response. */
export async function stallRequests(phone: Phone, urlPattern: string | RegExp): Promise<void> {
  await phone.route(urlPattern, () => undefined);
}

/** Delivers the first half of each response whose URL matches `urlPattern`, and never the rest. */
export async function stallDownloads(phone: Phone, urlPattern: RegExp): Promise<void> {
  await phone.evaluate((pattern) => {
    const fetchResponse = window.fetch.bind(window);
    window.fetch = async (...request) => {
      const response = await fetchResponse(...request);
      if (!pattern.test(response.url)) return response;

      const bytes = new Uint8Array(await response.arrayBuffer());
      const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
      void writable.getWriter().write(bytes.slice(0, bytes.length / 2));
      return new Response(readable, response);
    };
  }, urlPattern);
}

/** Turns on airplane mode once the phone has stopped prefetching images. */
export async function disconnectAfterPrefetch(phone: Phone): Promise<void> {
  let isPrefetching = true;
  while (isPrefetching) {
    isPrefetching = await phone.waitForResponse(/\.(jpg|png)/, { timeout: PREFETCH_IDLE_MS }).then(
      () => true,
      () => false,
    );
  }
  await phone.updateSettings({ isAirplaneMode: true });
}

/** Signs in as `role` on a phone whose requests that match `urlPattern` never get a response. */
export async function signInWithStalledRequests(
  demo: Demo,
  urlPattern: string,
  role: Role = 'manager',
): Promise<Phone> {
  const phone = await demo.openPhone(null);
  await stallRequests(phone, urlPattern);
  await fillField(phone, 'E-mail', DEMO_ACCOUNTS[role]);
  await fillField(phone, 'Heslo', DEMO_PASSWORD);
  await pressButton(phone, 'Prihlásiť sa');
  return phone;
}
