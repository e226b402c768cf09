import type { Verb } from '../dictionary/reading';
import { isFutureTense, isWeatherVerb, needsObject } from '../dictionary/verb-predicates';
import { isPastForm } from '../morphology/conjugate-verb';
import { type Constituent, findFirstToken, hasRole, type NounPhrase } from '../phrases/constituent';
import { isArgument, isNounPhrase, isTimeExpression } from '../phrases/noun-phrase';
import { isBareQuantity } from '../phrases/quantity-predicates';
import { canBeSubject } from './agreement';
import type { VerbPosition } from './clause';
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

/** Names how `part` can relate to `verb`, in whose clause it would stand. */
function describeRelation(part: Constituent | undefined, verb: Verb): string {
  return isNounPhrase(part) && canBeSubject(part, verb) ? `agreeing ${describeFunction(part)}` : describeFunction(part);
}

/** Returns the features of a clause that opens with its verb, at `right.index`. */
function listVerbInitialFeatures(parts: Constituent[], left: VerbPosition, right: VerbPosition): string[] {
  const [last, , postverbal] = parts.slice(right.index - 1, right.index + 2);
  const verbKind = describeVerb(right.verb);
  const series = left.verb.form === right.verb.form ? 'same' : 'other';
  return [
    `| ${verbKind} verb, ${describeFunction(postverbal)}`,
    `| ${describeTense(right.verb)} ${verbKind} verb`,
    `| ${right.verb.form} verb, ${describeFunction(postverbal)}`,
    `| verb, ${describeForm(postverbal)}`,
    `| verb of ${series} form, ${describeRelation(postverbal, right.verb)}`,
    `${describeForm(last)} | ${verbKind} verb`,
    `${describeRelation(last, right.verb)} | verb`,
  ];
}

/** Returns the features of a clause that opens with the coordinator at `index`, which could also continue a list. */
function listCoordinationFeatures(parts: Constituent[], index: number, right: VerbPosition): string[] {
  const [last, , second] = parts.slice(index - 1, index + 2);
  const pairing = describeFunction(last) === describeFunction(second) ? 'like' : 'unlike';
  return [
    `${describeFunction(last)} | coordinator, ${describeFunction(second)}`,
    `| coordinator of ${pairing} phrases, ${describeFunction(parts[index + 2])}`,
    `| coordinator of ${pairing} phrases … ${describeTense(right.verb)} verb`,
  ];
}

/** Returns the features of a clause whose first constituent is the noun phrase `first`. */
function listPhraseInitialFeatures(parts: Constituent[], first: NounPhrase, right: VerbPosition): string[] {
  const postverbal = parts[right.index + 1];
  const verbKind = describeVerb(right.verb);
  const hasQuantity = parts.slice(right.index + 1, right.index + 4).some(isBareQuantity);
  return [
    `| ${describeRelation(first, right.verb)} … ${verbKind} verb`,
    `| ${describeRelation(first, right.verb)} … verb with ${describeRelation(postverbal, right.verb)}`,
    ...(hasQuantity && isArgument(first, 'gen') ? ['| genitive … verb, quantity'] : []),
  ];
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
  const [last, first, second, postverbal] = [tail.at(-1), parts[index], parts[index + 1], parts[right.index + 1]];
  const [lastFunction, firstFunction] = [describeFunction(last), describeFunction(first)];
  const [verbKind, nextVerbKind] = [describeVerb(left.verb), describeVerb(right.verb)];
  const features = [
    `${describeForm(last)} |`,
    `| ${describeForm(first)}`,
    `${lastFunction} | ${firstFunction}`,
    `| ${firstFunction}, ${describeFunction(second)}`,
    `| ${firstFunction} … verb, ${describeFunction(postverbal)}`,
    `| [${opening.map(describeFunction).join(', ')}] verb`,
    `${describeTense(left.verb)} verb … ${lastFunction} |`,
    `${verbKind} verb … ${describeRelation(last, left.verb)} |`,
    `${describeFunction(parts[left.index - 1])}, ${verbKind} verb … ${lastFunction} |`,
    `verb [${tail.map(describeFunction).join(', ')}] |`,
  ];
  for (const form of tail.map(describeForm)) features.push(`${form} after verb`, `${form} after ${verbKind} verb`);
  for (const form of opening.map(describeForm)) features.push(`${form} before ${nextVerbKind} verb`);
  if (index === right.index) features.push(...listVerbInitialFeatures(parts, left, right));
  if (hasRole(first, 'coordinator')) features.push(...listCoordinationFeatures(parts, index, right));

  if (isNounPhrase(first)) features.push(...listPhraseInitialFeatures(parts, first, right));
  if (isTimeExpression(last) && isTimeExpression(first)) {
    features.push(`${describeForm(last)} | then ${describeForm(first)}`);
  }
  if (findFirstToken(first)?.followsPause) features.push('filler |');
  return features;
}
