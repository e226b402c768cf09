import { expect, test } from 'vitest';
import {
  convertToImagePoint,
  extendStroke,
  formatStrokePath,
  isStrokeVisible,
  listLabelLayouts,
  MAX_SHAPE_COUNT,
  MAX_STROKE_POINT_COUNT,
  parseInput,
  shapesSchema,
  type StrokeShape,
} from '../src';

const SIZE = { widthPx: 1536, heightPx: 2048 };

function createStroke(type: StrokeShape['type'], ...points: StrokeShape['points']): StrokeShape {
  return { type, color: 'red', points };
}

test('converts a touch at (25 %, 75 %) of the view to pixel (384, 1536)', () => {
  expect(convertToImagePoint({ x: 90, y: 360 }, 360 / 1536, SIZE)).toEqual([384, 1536]);
});

test('moves a touch outside the image to its edge', () => {
  expect(convertToImagePoint({ x: -20, y: 900 }, 0.25, SIZE)).toEqual([0, 2048]);
});

test.for([
  { stroke: createStroke('arrow', [0, 500], [1000, 500]), expected: 'M0 500L1000 500M871 583L1000 500L871 417' },
  { stroke: createStroke('rectangle', [30, 40], [10, 20]), expected: 'M30 40H10V20H30Z' },
  { stroke: createStroke('pen', [0, 0], [20, 0], [20, 20]), expected: 'M0 0Q0 0 10 0Q20 0 20 10L20 20' },
])('formats the path of the type $stroke.type', ({ stroke, expected }) => {
  expect(formatStrokePath(stroke, SIZE)).toBe(expected);
});

test('keeps only the ends of an arrow', () => {
  expect(extendStroke(createStroke('arrow', [0, 0], [50, 50]), [90, 90], SIZE)).toEqual(
    createStroke('arrow', [0, 0], [90, 90]),
  );
});

test('ignores a pen move of two pixels', () => {
  expect(extendStroke(createStroke('pen', [0, 0]), [2, 0], SIZE).points).toHaveLength(1);
});

test('draws no arrow for a tap', () => {
  expect(isStrokeVisible(createStroke('arrow', [100, 100], [104, 100]), SIZE)).toBe(false);
});

test('fits a long label at a corner into the image', () => {
  const [label] = listLabelLayouts([{ type: 'text', color: 'white', center: [1536, 0], text: 'Ž'.repeat(50) }], SIZE);

  expect(label?.box).toMatchObject({ x: expect.closeTo(0), y: 0, width: expect.closeTo(1536) });
});

test('keeps the largest annotation below the 1 MB body limit', () => {
  const stroke = { type: 'pen', color: 'yellow', points: Array(MAX_STROKE_POINT_COUNT).fill([2048, 2048]) };

  expect(JSON.stringify(Array(MAX_SHAPE_COUNT).fill(stroke)).length).toBeLessThan(1_000_000);
});

test.for([
  { name: 'an arrow with one point', shape: createStroke('arrow', [0, 0]) },
  { name: 'a point outside every image', shape: createStroke('pen', [0, 2049]) },
  { name: 'an unknown colour', shape: { ...createStroke('pen', [0, 0]), color: 'blue' } },
  { name: 'blank text', shape: { type: 'text', color: 'red', center: [0, 0], text: ' ' } },
])('rejects $name', ({ shape }) => {
  expect(() => parseInput(shapesSchema, [shape])).toThrow(expect.objectContaining({ code: 'invalid_input' }));
});
