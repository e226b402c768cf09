import type { Coordinates } from '@logbook/domain';

/** Each array runs from January to December. */
interface ClimateStation extends Coordinates {
  name: string;
  meanDailyMaxC: number[];
  meanDailyMinC: number[];
  monthlyPrecipMm: number[];
  meanWindMps: number[];
}

/** Climate normals 1991–2020, measured by SHMÚ and published by the WMO (NOAA NCEI accession 0253808). */
export const CLIMATE_STATIONS: ClimateStation[] = [
  {
    name: 'Bratislava airport',
    lat: 48.17,
    lng: 17.208,
    meanDailyMaxC: [3.1, 5.8, 11.1, 17.5, 21.7, 25.6, 28.0, 27.9, 21.9, 15.6, 9.3, 3.7],
    meanDailyMinC: [-2.8, -1.7, 1.7, 5.7, 10.6, 14.2, 16.2, 15.9, 11.2, 6.3, 2.6, -1.5],
    monthlyPrecipMm: [37.4, 32.9, 36.8, 35.9, 58.6, 59.2, 61.8, 60.5, 58.6, 43.6, 46.2, 42.7],
    meanWindMps: [3.8, 3.8, 3.9, 3.8, 3.7, 3.6, 3.6, 3.2, 3.4, 3.2, 3.7, 3.6],
  },
  {
    name: 'Dolný Hričov (Žilina)',
    lat: 49.233,
    lng: 18.614,
    meanDailyMaxC: [1.4, 4.2, 9.1, 15.9, 20.4, 23.9, 25.8, 25.9, 20.2, 14.6, 8.2, 2.3],
    meanDailyMinC: [-5.0, -4.3, -1.3, 3.0, 7.7, 11.3, 13.0, 12.6, 8.7, 4.6, 1.0, -3.5],
    monthlyPrecipMm: [46.9, 40.1, 45.5, 46.5, 74.3, 83.9, 93.7, 77.9, 68.9, 62.8, 51.0, 48.3],
    meanWindMps: [1.7, 1.8, 2.3, 2.2, 2.2, 2.0, 1.9, 2.0, 1.9, 1.7, 1.7, 1.6],
  },
  {
    name: 'Sliač',
    lat: 48.639,
    lng: 19.139,
    meanDailyMaxC: [0.7, 4.6, 10.1, 17.1, 21.8, 25.3, 27.2, 27.2, 21.4, 14.9, 7.9, 1.8],
    meanDailyMinC: [-6.2, -5.1, -1.1, 3.1, 7.8, 11.6, 13.2, 12.7, 8.5, 4.4, 0.7, -4.3],
    monthlyPrecipMm: [45.6, 41.7, 44.0, 44.5, 72.2, 81.2, 91.3, 64.4, 56.2, 62.9, 58.9, 52.0],
    meanWindMps: [1.3, 1.5, 2.0, 2.1, 2.0, 1.9, 1.9, 1.5, 1.5, 1.3, 1.4, 1.2],
  },
  {
    name: 'Poprad',
    lat: 49.068,
    lng: 20.249,
    meanDailyMaxC: [0.5, 2.7, 7.1, 13.5, 18.1, 21.7, 23.4, 23.7, 18.3, 12.9, 6.6, 1.2],
    meanDailyMinC: [-8.0, -6.9, -3.3, 1.2, 5.9, 9.3, 10.9, 10.5, 6.4, 2.2, -1.6, -6.5],
    monthlyPrecipMm: [25.0, 27.4, 30.3, 43.2, 75.5, 84.0, 101.5, 79.2, 56.0, 51.1, 36.6, 26.9],
    meanWindMps: [3.4, 3.6, 3.9, 3.5, 3.4, 3.2, 3.1, 2.9, 3.1, 3.2, 3.2, 3.2],
  },
  {
    name: 'Košice airport',
    lat: 48.672,
    lng: 21.238,
    meanDailyMaxC: [1.0, 3.7, 9.9, 16.5, 21.2, 24.8, 26.6, 26.8, 21.2, 14.8, 8.2, 1.8],
    meanDailyMinC: [-4.8, -3.6, 0.0, 5.0, 9.6, 13.2, 14.8, 14.6, 10.1, 5.3, 1.2, -3.3],
    monthlyPrecipMm: [25.7, 26.8, 23.6, 42.4, 69.4, 87.5, 93.5, 66.5, 50.1, 51.1, 40.2, 36.1],
    meanWindMps: [2.9, 3.3, 3.7, 3.6, 3.5, 3.3, 3.1, 2.9, 2.9, 2.7, 2.6, 2.8],
  },
];
