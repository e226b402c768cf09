import type { Locator } from 'playwright-core';
import { SIGNATURE_PAD_SIZE } from '@logbook/domain';
import { createDemoSignature } from '../../apps/server/dev/seed/create-demo-signature';
import type { Phone } from './open-phone';

export function getSignaturePad(phone: Phone): Locator {
  return phone.getByRole('img', { name: 'Pole na podpis' });
}

/** Returns the saved signatures on the screen, from the top. */
export function getSavedSignatures(phone: Phone): Locator {
  return phone.getByTestId('signature').visible();
}

export async function drawSignature(phone: Phone, signerName: string): Promise<void> {
  const pad = getSignaturePad(phone);
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error('the signature pad has no bounding box');

  const scale = box.width / SIGNATURE_PAD_SIZE.widthPx;
  for (const [[startX, startY], ...points] of createDemoSignature(signerName)) {
    await phone.mouse.move(box.x + startX * scale, box.y + startY * scale);
    await phone.mouse.down();
    for (const [x, y] of points) await phone.mouse.move(box.x + x * scale, box.y + y * scale);
    await phone.mouse.up();
  }
}
