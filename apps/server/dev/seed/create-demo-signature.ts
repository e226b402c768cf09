import type { Point, SignatureStrokes } from '@logbook/domain';
import { pickInteger } from './pick-integer';

const LOOP_COUNT = 7;
const POINTS_PER_LOOP = 12;
const BASELINE_Y = 320;

/** Returns a slanted row of loops with an underline. The loops' heights depend on `name`. */
export function createDemoSignature(name: string): SignatureStrokes {
  const loopPoints = Array.from({ length: LOOP_COUNT * POINTS_PER_LOOP }, (_, index): Point => {
    const loopIndex = Math.floor(index / POINTS_PER_LOOP);
    const isTall = loopIndex === 0 || pickInteger(`${name} ${loopIndex} tall`, 0, 2) === 0;
    const loopHeight = (isTall ? 170 : 45) + pickInteger(`${name} ${loopIndex}`, 0, 45);
    const angle = (2 * Math.PI * index) / POINTS_PER_LOOP;
    const rise = (loopHeight * (1 - Math.cos(angle))) / 2;
    return [
      Math.round(140 + index * 7.5 + (isTall ? 48 : 20) * Math.sin(angle) + rise / 3),
      Math.round(BASELINE_Y - rise),
    ];
  });
  return [
    [[110, BASELINE_Y - 10], ...loopPoints],
    [
      [260, 372],
      [480, 345],
      [790, 348],
    ],
  ];
}
