import type { Vocabulary } from '../vocabulary';
import { CARPENTRY } from './carpentry';
import { CONCRETE } from './concrete';
import { DEMOLITION } from './demolition';
import { DRYWALL } from './drywall';
import { EARTHWORKS } from './earthworks';
import { ELECTRICAL } from './electrical';
import { INSULATION } from './insulation';
import { MASONRY } from './masonry';
import { PAINTING } from './painting';
import { PAVING } from './paving';
import { PLASTER } from './plaster';
import { PLUMBING } from './plumbing';
import { ROOFING } from './roofing';
import { SCREED } from './screed';
import { TILING } from './tiling';
import { WINDOWS } from './windows';

export const TRADES: Vocabulary[] = [
  EARTHWORKS,
  CONCRETE,
  MASONRY,
  ROOFING,
  CARPENTRY,
  DRYWALL,
  INSULATION,
  PLASTER,
  SCREED,
  TILING,
  PAINTING,
  ELECTRICAL,
  PLUMBING,
  PAVING,
  WINDOWS,
  DEMOLITION,
];
