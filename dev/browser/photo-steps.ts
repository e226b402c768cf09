import type { Phone } from './open-phone';

/** A position on the photo, as fractions of its width and height. */
type RelativePoint = [x: number, y: number];

/** Touches the photo in the annotator at `start` and moves through `points`. `phone.mouse.up()` releases it. */
export async function beginStroke(phone: Phone, start: RelativePoint, ...points: RelativePoint[]): Promise<void> {
  const canvas = phone.getByRole('img', { name: 'Plocha na kreslenie' });
  await canvas.hover();
  const box = await canvas.boundingBox();
  if (!box) throw new Error('the annotation canvas has no bounding box');
  const movePointer = ([x, y]: RelativePoint): Promise<void> =>
    phone.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });

  await movePointer(start);
  await phone.mouse.down();
  for (const point of points) await movePointer(point);
}

export async function drawStroke(phone: Phone, start: RelativePoint, ...points: RelativePoint[]): Promise<void> {
  await beginStroke(phone, start, ...points);
  await phone.mouse.up();
}

export async function swipeToNextPhoto(phone: Phone): Promise<void> {
  await phone.mouse.move(320, 350);
  await phone.mouse.down();
  await phone.mouse.move(40, 350, { steps: 8 });
  await phone.mouse.up();
}
