import type { Vocabulary } from '../vocabulary';
import { ADMINISTRATION } from './administration';
import { BUILDINGS } from './buildings';
import { EQUIPMENT } from './equipment';
import { HANDLING_VERBS } from './handling-verbs';
import { INTRANSITIVE_VERBS } from './intransitive-verbs';
import { MEASURES } from './measures';
import { MODAL_VERBS } from './modal-verbs';
import { NATURE } from './nature';
import { PEOPLE } from './people';
import { STRUCTURES } from './structures';
import { WORK_VERBS } from './work-verbs';

/** The vocabularies that belong to no single trade. */
export const GENERAL_VOCABULARIES: Vocabulary[] = [
  MEASURES,
  PEOPLE,
  BUILDINGS,
  STRUCTURES,
  EQUIPMENT,
  NATURE,
  ADMINISTRATION,
  MODAL_VERBS,
  INTRANSITIVE_VERBS,
  WORK_VERBS,
  HANDLING_VERBS,
];
