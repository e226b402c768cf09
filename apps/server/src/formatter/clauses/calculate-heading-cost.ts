import { type Constituent, findFirstToken, hasKey, hasRole, isClitic } from '../phrases/constituent';
import { hasOption, isArgument, isNounPhrase } from '../phrases/noun-phrase';
import { canBeAttribute } from './attach-surplus-genitives';
import { isConjunction } from './clause';
import { describeForm, describeFunction } from './describe-constituent';

const HEADING_COST = 1.5;

/** Returns whether `part` is a location that typically ends a heading: "druhé poschodie", "južná strana". */
function isStoreyOrSide(part: Constituent | undefined): boolean {
  return (
    isNounPhrase(part) &&
    !part.preposition &&
    part.modifiers.length > 0 &&
    hasKey(part.head, 'poschodie', 'podlazie', 'strana', 'vchod')
  );
}

function canEndHeading(parts: Constituent[], length: number, verbIndex: number): boolean {
  const [last, first, second] = parts.slice(length - 1, length + 2);
  if (parts.slice(length, verbIndex).some((part) => hasRole(part, 'comma'))) return false;
  if (isStoreyOrSide(first) && !isClitic(second) && !second?.verb) return false;
  // The seeming heading is an object with its genitive: "sklad obuvi sme vymaľovali".
  if (isNounPhrase(first) && canBeAttribute(first, last) && (length === 1 || hasOption(first, 'building'))) {
    return false;
  }
  // A verb can open the clause after a heading only as the host of an unstressed word.
  if (first?.verb && !isClitic(second) && !hasKey(second, 'tu', 'tam', 'to')) return false;
  return !parts.slice(0, length).some(isClitic) && !isConjunction(last) && !hasRole(last, 'particle', 'preposition');
}

/** Returns the cost by grammar rules of a verbless heading of `length` constituents: "fasáda východ | ráno sme …". */
export function calculateHeadingCost(parts: Constituent[], length: number, verbIndex: number): number {
  if (length === 0) return 0;

  const [last, first] = parts.slice(length - 1, length + 1);
  if (hasRole(first, 'comma') || isClitic(first)) return Infinity;
  if (hasRole(last, 'comma')) return isArgument(first, 'nom', 'acc') ? HEADING_COST : 0;
  if (!canEndHeading(parts, length, verbIndex)) return Infinity;
  return parts.slice(0, length).some((part) => isArgument(part, 'nom')) ? HEADING_COST : 3 * HEADING_COST;
}

/** Names the properties of a heading of `length` constituents, as `listBoundaryFeatures` does for other boundaries. */
export function listHeadingFeatures(parts: Constituent[], length: number, verbIndex: number): string[] {
  const opening = `[${parts.slice(length, verbIndex).map(describeFunction).join(', ')}]`;
  if (parts.slice(0, verbIndex).some((part) => hasRole(part, 'comma'))) return [];
  if (length === 0) return [`| ${opening} verb`];

  const [last, first, second] = parts.slice(length - 1, length + 2);
  return [
    `| ${opening} verb`,
    `heading ${describeForm(parts[0])}, ${describeFunction(parts[1])} …`,
    `heading ${describeForm(last)} |`,
    `heading | ${describeForm(first)}`,
    `heading ${describeFunction(last)} | ${describeFunction(first)}`,
    `heading | ${describeFunction(first)}, ${describeFunction(second)}`,
    ...(findFirstToken(first)?.followsPause ? ['filler |'] : []),
  ];
}
