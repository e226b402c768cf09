import type { FakeServices } from '../fakes/create-fake-services';
import type { FakeSettings } from '../fakes/fake-settings';

/** The query string of `phone.html`. `account` and `settings` apply only at the first start of `phone`. */
export interface PhoneParameters {
  /** Names the phone's database, files, keystore and settings. */
  phone: string;
  /** The e-mail address of a demo account to sign in with. */
  account?: string;
  settings?: Partial<FakeSettings>;
}

/** The `BroadcastChannel` on which each phone publishes every `SharedItem`. */
export const SHARE_CHANNEL_NAME = 'shared-items';

declare global {
  interface Window {
    /** Set by `phone.html` when the app is rendered, for browser automation. */
    fakeServices?: FakeServices;
  }
}

export function formatPhonePath({ phone, account, settings }: PhoneParameters): string {
  const query = new URLSearchParams({ phone });
  if (account) query.set('account', account);
  if (settings) query.set('settings', JSON.stringify(settings));
  return `/phone.html?${query.toString()}`;
}

export function parsePhoneParameters(queryString: string): PhoneParameters {
  const query = new URLSearchParams(queryString);
  return {
    phone: query.get('phone') ?? 'default',
    account: query.get('account') ?? undefined,
    settings: JSON.parse(query.get('settings') ?? '{}') as Partial<FakeSettings>,
  };
}
