import type { Verb } from '../dictionary/reading';
import { isPastForm } from '../morphology/conjugate-verb';
import { type Constituent, findFirstToken, hasRole, isTimeExpression } from '../phrases/noun-phrase';
import { isFutureTense, isWeatherVerb, needsObject, type VerbPosition } from './clause';
import { describeForm, describeFunction } from './describe-constituent';

function describeVerb(verb: Verb): string {
  if (isWeatherVerb(verb)) return 'weather';
  return needsObject(verb) && verb.verbClass !== 'deliver' ? 'work' : verb.verbClass;
}

function describeTense(verb: Verb): string {
  if (isPastForm(verb.form)) return 'past';
  return isFutureTense(verb) ? 'future' : 'present';
}

function removeCommas(parts: Constituent[]): Constituent[] {
  return parts.filter((part) => part.role !== 'comma');
}

/**
 * Names the properties of a boundary before `parts[index]`, between the finite verbs `left` and `right`. These are the
 * keys of `boundary-costs.json`, in which "|" stands for the boundary.
 */
export function listBoundaryFeatures(
  parts: Constituent[],
  left: VerbPosition,
  index: number,
  right: VerbPosition,
): string[] {
  const tail = removeCommas(parts.slice(left.index + 1, index));
  const opening = removeCommas(parts.slice(index, right.index));
  const [last, first, second, follower] = [tail.at(-1), parts[index], parts[index + 1], parts[right.index + 1]];
  const [lastFunction, firstFunction] = [describeFunction(last), describeFunction(first)];
  const [verbKind, nextVerbKind] = [describeVerb(left.verb), describeVerb(right.verb)];
  const features = [
    `${describeForm(last)} |`,
    `| ${describeForm(first)}`,
    `${lastFunction} | ${firstFunction}`,
    `| ${firstFunction}, ${describeFunction(second)}`,
    `| ${firstFunction} … verb, ${describeFunction(follower)}`,
    `| [${opening.map(describeFunction).join(', ')}] verb`,
    `${describeTense(left.verb)} verb … ${lastFunction} |`,
  ];
  for (const form of tail.map(describeForm)) features.push(`${form} after verb`, `${form} after ${verbKind} verb`);
  for (const form of opening.map(describeForm)) features.push(`${form} before ${nextVerbKind} verb`);
  if (index === right.index)
    features.push(
      `| ${nextVerbKind} verb, ${describeFunction(follower)}`,
      `${describeForm(last)} | ${nextVerbKind} verb`,
    );
  if (hasRole(first, 'coordinator')) features.push(`${lastFunction} | coordinator, ${describeFunction(second)}`);
  if (isTimeExpression(last) && isTimeExpression(first))
    features.push(`${describeForm(last)} | then ${describeForm(first)}`);
  if (findFirstToken(first)?.followsPause) features.push('filler |');
  return features;
}
