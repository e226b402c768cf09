import type { ReactElement } from 'react';

// All lengths are in metres.
const BLOCK_WIDTH = 320;
const BLOCK_HEIGHT = 260;
const STREET_WIDTH = 30;
const ROW_STREET_NAMES = ['Záhradná', 'Lipová', 'Školská'];
const COLUMN_STREET_NAMES = ['Úzka', 'Krátka', 'Poľná', 'Mlynská'];
const TILE_WIDTH = BLOCK_WIDTH * COLUMN_STREET_NAMES.length;
const TILE_HEIGHT = BLOCK_HEIGHT * ROW_STREET_NAMES.length;
const ORIGIN_IN_TILE = { x: 465, y: 440 };
const PARK_BLOCK_INDEXES = [6, 8];
const BUILDING_LAYOUTS = [
  'M20 20h70v56H20zM104 20h60v68h-60zM178 20h92v52h-92zM20 146h56v64H20zM90 158h84v52H90zM188 132h82v78h-82z',
  'M20 20h116v50H68v44H20zM152 20h52v60h-52zM218 20h52v84h-52zM20 156h76v54H20zM112 150h158v60H112z',
  'M20 20h54v60H20zM88 20h54v60H88zM160 20h110v54H160zM20 128h50v82H20zM86 160h70v50H86zM174 162h46v-52h50v100h-96z',
];
const TREES = 'M40 44h0M96 80h0M60 130h0M150 40h0M176 104h0M120 168h0M44 192h0M236 56h0M250 140h0M200 186h0';

const BLOCKS = ROW_STREET_NAMES.flatMap((southStreet, rowIndex) =>
  COLUMN_STREET_NAMES.map((eastStreet, columnIndex) => ({
    x: columnIndex * BLOCK_WIDTH,
    y: rowIndex * BLOCK_HEIGHT,
    southStreet,
    eastStreet,
  })),
);

function renderBlock({ x, y, southStreet, eastStreet }: (typeof BLOCKS)[number], index: number): ReactElement {
  const isPark = PARK_BLOCK_INDEXES.includes(index);
  const width = BLOCK_WIDTH - STREET_WIDTH;
  const height = BLOCK_HEIGHT - STREET_WIDTH;

  return (
    <g key={index} transform={`translate(${x} ${y})`}>
      <rect width={width} height={height} rx={8} fill={isPark ? '#CBDFBA' : '#E9E6DC'} />
      {isPark ? (
        <path d={TREES} stroke="#A9CB94" strokeWidth={28} strokeLinecap="round" />
      ) : (
        <path d={BUILDING_LAYOUTS[index % BUILDING_LAYOUTS.length]} fill="#D8D3C6" />
      )}
      <text x={width / 2} y={height + 23}>
        {southStreet}
      </text>
      <text transform={`translate(${width + 23} ${height / 2}) rotate(-90)`}>{eastStreet}</text>
    </g>
  );
}

/** An invented town that repeats in every direction. `origin` is the position of the demo site, in pixels. */
export function StreetLayer({
  origin,
  pixelsPerM,
}: {
  origin: { x: number; y: number };
  pixelsPerM: number;
}): ReactElement {
  const transform = `translate(${origin.x} ${origin.y}) scale(${pixelsPerM}) rotate(-11) translate(${-ORIGIN_IN_TILE.x} ${-ORIGIN_IN_TILE.y})`;

  return (
    <>
      <pattern
        id="streets"
        width={TILE_WIDTH}
        height={TILE_HEIGHT}
        patternUnits="userSpaceOnUse"
        patternTransform={transform}
      >
        <rect width={TILE_WIDTH} height={TILE_HEIGHT} fill="#FFFFFF" />
        <g fontSize={25}>{BLOCKS.map(renderBlock)}</g>
      </pattern>
      <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#streets)" />
    </>
  );
}
