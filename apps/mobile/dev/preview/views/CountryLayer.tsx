import type { Coordinates } from '@logbook/domain';
import type { ReactElement } from 'react';

/** A rough outline of Slovakia, as `lng,lat` pairs. */
const BORDER = `16.85,48.38 16.95,48.62 17.18,48.86 17.55,48.82 18.08,49.05 18.17,49.28 18.55,49.5 18.95,49.5 19.15,49.4
  19.45,49.61 19.8,49.38 19.8,49.2 20.08,49.19 20.33,49.4 20.7,49.41 20.92,49.3 21.25,49.45 21.8,49.38 22.05,49.21
  22.56,49.08 22.36,48.72 22.15,48.56 22.13,48.39 21.73,48.34 21.45,48.58 21.1,48.5 20.8,48.58 20.5,48.52 20.3,48.27
  19.9,48.13 19.62,48.24 19.47,48.09 18.82,48.04 18.78,47.8 18.3,47.74 17.75,47.76 17.3,48 17.08,48.05`;

const BORDER_POINTS = BORDER.split(/\s+/).map((pair): Coordinates => {
  const [lng, lat] = pair.split(',');
  return { lat: Number(lat), lng: Number(lng) };
});

const CITIES = [
  { name: 'Bratislava', lat: 48.15, lng: 17.11 },
  { name: 'Nitra', lat: 48.31, lng: 18.09 },
  { name: 'Žilina', lat: 49.22, lng: 18.74 },
  { name: 'Poprad', lat: 49.06, lng: 20.3 },
  { name: 'Zvolen', lat: 48.58, lng: 19.13 },
  { name: 'Košice', lat: 48.72, lng: 21.26 },
];

export function CountryLayer({
  projectToPixels,
}: {
  projectToPixels: (coordinates: Coordinates) => { x: number; y: number };
}): ReactElement {
  const points = BORDER_POINTS.map(projectToPixels).map(({ x, y }) => `${x},${y}`);

  return (
    <g fontSize={11}>
      <polygon points={points.join(' ')} fill="#D9E6CB" stroke="#878275" strokeWidth={1.5} strokeLinejoin="round" />
      {CITIES.map((city) => {
        const { x, y } = projectToPixels(city);
        return (
          <g key={city.name} transform={`translate(${x} ${y})`}>
            <circle r={2.5} />
            <text y={-6}>{city.name}</text>
          </g>
        );
      })}
    </g>
  );
}
