import type { Phone } from './open-phone';
import { pressButton } from './phone-steps';

/** Performs the member's first check-in on this phone, from Home. */
export async function checkIn(phone: Phone): Promise<void> {
  await pressButton(phone, 'Zapísať príchod');
}
