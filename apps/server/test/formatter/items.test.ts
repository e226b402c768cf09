import { describe, expect, test } from 'vitest';
import { extractMachines } from '../../src/formatter/items/extract-machines';
import { parseTranscript } from '../../src/formatter/parse-transcript';
import { listMaterials } from './list-materials';

describe('extractMaterials', () => {
  test.each([
    ['a spoken grade in the name', 'naliali sme 5 kubíkov betónu C25/30', ['Betón C25/30|5|m³|used']],
    ['a material without a quantity', 'viazali sme roxory', ['Betonárska výstuž|null|null|used']],
    ['a count as pieces', 'osadili sme sedem prekladov', ['Preklad|7|ks|used']],
    ['a quantity in the next clause', 'natavovali sme ipu išlo tam 9 roliek', ['Asfaltový pás|9|rolka|used']],
    ['the coating and not the surface', 'zábradlie sme natreli farbou', ['Farba|null|null|used']],
    ['a delivery and a use', 'doviezli 20 vriec malty a 12 sme minuli', ['Malta|20|vrece|in', 'Malta|12|vrece|used']],
    ['a use named by a pronoun', 'doviezli 8 okien a hneď sme ich osadili', ['Okno|8|ks|in', 'Okno|8|ks|used']],
    ['an unknown noun with a unit', 'minuli sme 3 vedrá hydrostopu', ['Hydrostop|3|vedro|used']],
    ['an unknown noun with a later quantity', 'natreli sme to akvaizolom išli dve vedrá', ['Akvaizol|2|vedro|used']],
    ['a material that only the verb names', 'betónovali sme pätky, 6 kubíkov', ['Betón|6|m³|used']],
    [
      'a delivery and a use that share an object',
      'ráno sme doviezli a rozhrnuli 5 ton štrku',
      ['Štrk|5|t|in', 'Štrk|5|t|used'],
    ],
    ['an amount that the work contains', 'vystužili sme veniec roxoru tam je 90 kíl', ['Betonárska výstuž|90|kg|used']],
    ['a load that fills the structure', 'medzi pásy sme navozili 30 ton štrku', ['Štrk|30|t|used']],
    ['a load that a supplier unloads', 'zhodili nám paletu tehál', ['Tehla|1|paleta|in']],
    ['a delivery named by a pronoun', 'roxory sú tu, 2 tony, doviezli ich ráno', ['Betonárska výstuž|2|t|in']],
    ['no use for a stored delivery', 'prišlo 8 okien uložili sme ich do garáže', ['Okno|8|ks|in']],
    ['the instrumental of a transport verb', 'priekopu sme vyložili žľabovkami, 80 kusov', ['Žľabovka|80|ks|used']],
    ['the area of a covering product', 'štít sme obili palubovkami, 12 štvorcov', ['Palubovka|12|m²|used']],
    ['a corrected count after a material', 'natreli sme to farbou dve počkaj tri vedrá', ['Farba|3|vedro|used']],
    ['a kind and its general term once', 'liali sme podkladový betón išli 3 kubíky betónu', ['Betón|3|m³|used']],
    ['the material and not its location', 'ťahali sme kábel, na svetlá išlo 200 metrov', ['Kábel|200|m|used']],
    ['the bedding of a product', 'obklad sme kládli do lepidla', ['Obklad|null|null|used', 'Lepidlo|null|null|used']],
    ['the object of a verb of taking whose subject is a structure', 'stĺp zobral kubík betónu', ['Betón|1|m³|used']],
    [
      'a quantity before the genitive of the next clause',
      'šindeľ sme pribili celý dali sme 18 štvorcov klincov išlo 7 kíl',
      ['Asfaltový šindeľ|18|m²|used', 'Klinec|7|kg|used'],
    ],
    ['truckloads', 'doviezli dve tatry štrku', ['Štrk|2|fúra|in']],
    ['no quantity that is out of range', 'minuli sme nula vriec cementu', ['Cement|null|null|used']],
  ])('lists %s', (_name, transcript, expected) => {
    expect(listMaterials(transcript)).toEqual(expected);
  });

  test.each([
    ['the extent of work', 'omietli sme 40 štvorcov steny'],
    ['demolished material', 'osekali sme 25 štvorcov obkladu'],
    ['a location', 'upratali sme okolo okien'],
    ['scaffolding', 'doviezli 200 štvorcov lešenia'],
    ['the uncounted object of an unlisted verb', 'lokalizovali sme káble'],
    ['a load lifted inside the site', 'tri palety tehál sme vyložili na strop'],
    ['a product that serves as a tool', 'strop sme polievali hadicou'],
    ['waste', 'tehly sme hádzali do kontajnera'],
    ['a theft', 'niekto potiahol paletu tehál'],
    ['an order', 'objednal som 60 vriec cementu'],
    ['forbidden work', 'dozor nám zakázal klásť parkety'],
    ['an inspection', 'dozor prevzal výstuž'],
  ])('does not list %s', (_name, transcript) => {
    expect(listMaterials(transcript)).toEqual([]);
  });
});

test.each([
  ['each kind once', 'bager kopal a bagrom sme nakladali', ['Rýpadlo']],
  ['a broken machine', 'miešačka sa pokazila', ['Miešačka']],
  ['an unlisted instrument with a machine suffix', 'plech sme tvarovali zakružovačkou', ['Zakružovačka']],
  ['a machine that did not start', 'žaba nechcela naštartovať', ['Vibračné ubíjadlo']],
  ['no machine that is arranged for another day', 'žeriav máme potvrdený na štvrtok', []],
  ['no absent machine', 'bager neprišiel', []],
  ['no planned machine', 'valec príde v stredu', []],
  ['no awaited machine', 'čakali sme na žeriav', []],
  ['a hoist as the instrument', 'tehly sme vyvážali výťahom', ['Stavebný výťah']],
  ['a pump of no stated kind', 'pumpa sa pokazila', ['Čerpadlo']],
  ['a homonym by its verb', 'prestupy sme vŕtali jadrovkou', ['Jadrová vŕtačka']],
  ['the agent of a verb that can also state a choice', 'minibager vybral starý podklad', ['Minirýpadlo']],
  ['no machine that a person ordered', 'žeriav objednal šéf', []],
  ['no sawmill', 'volal som na pílu', []],
  ['no hand tool', 'kopali sme lopatou', []],
])('extractMachines lists %s', (_name, transcript, expected) => {
  expect(extractMachines(parseTranscript(transcript))).toEqual(expected);
});

test.each([
  ['a delivery by an unnamed person', 'niekto zo stavebnín doviezol 10 vriec cementu', ['Cement|10|vrece|in']],
  ['a delivery into a container', 'doviezli 10 vriec cementu do kontajnera', ['Cement|10|vrece|in']],
  ['a use that is compared with yesterday', 'minuli sme 5 vriec cementu, včera 8', ['Cement|5|vrece|used']],
  ["only today's use", 'dnes sme minuli 5 vriec cementu a včera 8 vriec vápna', ['Cement|5|vrece|used']],
  ['no delivery of another weekday', 'dnes doviezli tehly, 10 vriec cementu v pondelok', ['Tehla|null|null|in']],
  ['a delivery for another weekday', 'doviezli cement, 10 vriec na pondelok', ['Cement|10|vrece|in']],
  ['no load that the crew sent away', 'poslali sme 5 paliet tehál na druhú stavbu', []],
  ['no material that was put aside', 'dali sme okná nabok', []],
  ['no late delivery', 'meškajú s dodávkou okien', []],
  ['no pair as a material', 'kúpili sme 5 párov rukavíc', []],
  [
    'a genitive after its synonym with its own quantity',
    'natiahli sme vrstvu so sieťkou perlinky išlo 110 štvorcov stierky 20 vriec',
    ['Sklotextilná mriežka|110|m²|used', 'Stierka|20|vrece|used'],
  ],
  ['no unused material', '3 vrecia lepidla nepoužité', []],
  ['no undelivered material', 'doviezli 4 palety tehál, 10 vriec cementu nedodaných', ['Tehla|4|paleta|in']],
])('lists %s', (_name, transcript, expected) => {
  expect(listMaterials(transcript)).toEqual(expected);
});
