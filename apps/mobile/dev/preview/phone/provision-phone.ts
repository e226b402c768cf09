import type { Session } from '@logbook/domain';
import type { FakeServices } from '../../fakes/create-fake-services';
import { DEMO_PASSWORD, fetchJson } from '../dev-api';
import type { PhoneParameters } from '../phone-protocol';

/** Applies `settings` and signs in as `account` once per phone, so that a restart does not undo a sign-out. */
export async function provisionPhone(
  { phone, account, settings }: PhoneParameters,
  services: FakeServices,
): Promise<void> {
  const storageKey = `${phone}:is-provisioned`;
  if (localStorage.getItem(storageKey)) return;

  if (settings) services.updateSettings(settings);
  if (account) {
    const session = await fetchJson<Session>('POST', '/sessions', { email: account, password: DEMO_PASSWORD });
    await services.keystore.setItem('session', JSON.stringify(session));
  }
  localStorage.setItem(storageKey, 'true');
}
