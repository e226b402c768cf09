import { expect, test } from 'vitest';
import { formatTranscript } from '../../src/formatter/format-transcript';
import { listMaterials } from './list-materials';

test.each([
  ['hoisted bricks', 'ťahali sme 3 palety tehál na strechu'],
  ['hoisted bags', 'ťahali sme 20 vriec cementu na tretie poschodie'],
  ['bags given to a person', 'dali sme 5 vriec cementu susedovi'],
  ['sold bricks', 'predali sme 2 palety tehál'],
  ['a delivery of an earlier weekday', 'v pondelok doviezli 20 vriec cementu'],
])('does not list %s', (_name, transcript) => {
  expect(listMaterials(transcript)).toEqual([]);
});

test.each([
  ['a cable pulled to the roof', 'ťahali sme 50 m kábla na strechu', 'Kábel|50|m|used'],
  ['plaster spread on a ceiling', 'ťahali sme 20 vriec omietky na strop', 'Omietka|20|vrece|used'],
  ['bags built in for a person', 'dali sme susedovi na plot 5 vriec cementu', 'Cement|5|vrece|used'],
  ['bags that the crew was given', 'sused nám dal 5 vriec cementu', 'Cement|5|vrece|in'],
  ["a delivery of today's weekday", 'dnes v pondelok doviezli 20 vriec cementu', 'Cement|20|vrece|in'],
  ['a delivery whose rest has a weekday', 'doviezli 20 vriec cementu zvyšok v pondelok', 'Cement|20|vrece|in'],
])('lists %s', (_name, transcript, expected) => {
  expect(listMaterials(transcript)).toEqual([expected]);
});

test.each([
  ['ťahali sme tehly na strechu', 'Dvíhali sa tehly na strechu.'],
  ['dali sme 5 vriec cementu susedovi', 'Bolo odovzdaných 5 vriec cementu susedovi.'],
])('does not word „%s“ as a use', (transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});
