import sharp from 'sharp';
import { expect } from 'vitest';
import { createAnnotationSvg } from '../../src/features/photos/create-annotation-svg';
import { test } from '../support/server-test';

function createLabelSvg(text: string) {
  const size = { widthPx: 400, heightPx: 400 };
  return createAnnotationSvg([{ type: 'text', color: 'white', center: [200, 200], text }], size, size);
}

function countDistinctOutlines(svg: string) {
  return new Set(svg.match(/ d="[^"]+"/g)).size;
}

test('draws a distinct outline for each accented Slovak letter', () => {
  expect(countDistinctOutlines(createLabelSvg('áäčďéíĺľňóôŕšťúýžÁÄČĎÉÍĹĽŇÓÔŔŠŤÚÝŽ'))).toBe(34);
});

test('draws markup characters as glyphs', async () => {
  const svg = createLabelSvg('<b>&"');

  expect(countDistinctOutlines(svg)).toBe(5);
  expect(await sharp(Buffer.from(svg)).metadata()).toMatchObject({ format: 'svg' });
});

test('draws a distinct outline for each emoji', () => {
  expect(countDistinctOutlines(createLabelSvg('🚧✅⚠✔'))).toBe(4);
});

test('draws a compound emoji as one outline', () => {
  expect(countDistinctOutlines(createLabelSvg('👷‍♂️'))).toBe(1);
});
