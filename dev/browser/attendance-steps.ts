import type { Phone } from './open-phone';
import { getControl, pressButton } from './phone-steps';
import type { Demo } from './start-demo';

/** A manager's panel shortens the label beside the compact timer. */
export const CHECK_OUT_LABEL_PATTERN = /^(Odchod|Zapísať odchod)$/;

/** Performs the member's first check-in on this phone, from Home. */
export async function checkIn(phone: Phone): Promise<void> {
  await pressButton(phone, 'Zapísať príchod');
  await pressButton(phone, 'Beriem na vedomie');
}

/** Checks the manager in, and advances the time by more than three hours. */
export async function runManagerShift(demo: Demo, phone: Phone): Promise<void> {
  await checkIn(phone);
  await getControl(phone, CHECK_OUT_LABEL_PATTERN).waitFor();
  await demo.setTime('2027-01-08T15:25:00Z');
  await phone.getByLabel(/^(Moja zmena, )?3\sh/).waitFor();
}

/** Sets the time field whose label matches `fieldName` to a `time` such as `16:30`. */
export async function pickTime(phone: Phone, fieldName: RegExp, time: string): Promise<void> {
  const [hour, minute] = time.split(':');
  await pressButton(phone, fieldName);
  // A real click would scroll the wheel first, which selects another value.
  await phone
    .getByRole('listbox', { name: 'hour' })
    .getByText(hour ?? '', { exact: true })
    .dispatchEvent('click');
  await phone
    .getByRole('listbox', { name: 'minute' })
    .getByText(minute ?? '', { exact: true })
    .dispatchEvent('click');
  await pressButton(phone, 'Hotovo');
}

/** Selects `name` in the open project picker of Home, and waits until the shift panel shows it. */
export async function pickCurrentProject(phone: Phone, name: string): Promise<void> {
  await getControl(phone, name, 'radio').click();
  await getControl(phone, 'Zmeniť').locator('..').getByRole('button', { name }).waitFor();
}
