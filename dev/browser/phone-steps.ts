import type { Locator } from 'playwright-core';
import type { Phone } from './open-phone';
import type { Demo } from './start-demo';

const DEMO_PROJECT_NAME = 'Bytový dom Lipová';

/** Returns the topmost control whose accessibility label contains `name`. Sheets come last in the document. */
export function getControl(
  phone: Phone,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button',
): Locator {
  return phone.getByRole(role, { name }).last();
}

function getVisibleText(phone: Phone, text: string | RegExp): Locator {
  return phone.getByText(text).filter({ visible: true }).last();
}

export function pressButton(phone: Phone, name: string | RegExp): Promise<void> {
  return getControl(phone, name).click();
}

export function openTab(phone: Phone, name: string): Promise<void> {
  return getControl(phone, name, 'tab').click();
}

export function getField(phone: Phone, label: string): Locator {
  return phone.getByRole('textbox', { name: label, exact: true }).last();
}

export function fillField(phone: Phone, label: string, text: string): Promise<void> {
  return getField(phone, label).fill(text);
}

export function waitForText(phone: Phone, text: string | RegExp): Promise<void> {
  return getVisibleText(phone, text).waitFor();
}

export async function openProject(phone: Phone, name = DEMO_PROJECT_NAME): Promise<void> {
  await openTab(phone, 'Zákazky');
  await pressButton(phone, `${name}, `);
  await phone.getByRole('heading', { name }).waitFor();
}

/** Presses the record button of the log and keeps it held. `phone.mouse.up()` releases it. */
export async function holdRecordButton(phone: Phone): Promise<void> {
  await getControl(phone, 'Podržte a diktujte').hover();
  await phone.mouse.down();
}

/** Holds the record button for two seconds, which is long enough for the default sentence. */
export async function dictateSentence(phone: Phone): Promise<void> {
  await holdRecordButton(phone);
  await phone
    .getByRole('timer')
    .getByText(/^0:(0[2-9]|[1-5]\d)$/)
    .waitFor();
  await phone.mouse.up();
}

export async function submitRegistrationForm(phone: Phone): Promise<void> {
  await fillField(phone, 'Meno a priezvisko', 'Martin Kováč');
  await fillField(phone, 'E-mail', 'martin.kovac@example.com');
  await fillField(phone, 'Heslo', 'tajne-heslo-123');
  await pressButton(phone, 'Poslať kód');
  await waitForText(phone, 'Zadajte kód');
}

/** Registers a new owner on a signed-out phone, and creates their company with a logo. */
export async function registerOwner(demo: Demo, phone: Phone): Promise<void> {
  await pressButton(phone, 'Vytvoriť účet');
  await submitRegistrationForm(phone);
  await fillField(phone, 'Overovací kód', await demo.fetchLatestCode());
  await fillField(phone, 'Názov firmy', 'Stavby Kováč s.r.o.');
  await pressButton(phone, 'Vybrať');
  await getControl(phone, 'Zmeniť').waitFor();
  await pressButton(phone, 'Založiť firmu');
  await waitForText(phone, 'Prvé kroky');
}

/** Fills and saves the open project editor, with the pin at the phone's position. */
export async function submitProjectForm(phone: Phone, name: string): Promise<void> {
  await fillField(phone, 'Názov zákazky', name);
  await pressButton(phone, 'Použiť moju polohu');
  await phone.getByPlaceholder(/^48\./).waitFor();
  await pressButton(phone, 'Uložiť zákazku');
  await phone.getByRole('heading', { name }).waitFor();
}

export async function waitUntilToastCloses(phone: Phone): Promise<void> {
  await phone.getByRole('status').waitFor({ state: 'hidden' });
}

/** Waits until no write on the screen is marked as pending. */
export function waitUntilSent(phone: Phone): Promise<void> {
  return phone.getByText('Čaká na odoslanie').visible().first().waitFor({ state: 'hidden' });
}
