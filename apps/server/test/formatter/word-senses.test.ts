import { expect, test } from 'vitest';
import { formatTranscript } from '../../src/formatter/format-transcript';
import { listMaterials } from './list-materials';

test.each([
  ['poranil si druhú ruku', 'druhú ruku'],
  ['zraneného odviezol vrtuľník', 'vrtuľník'],
  ['betón sme hladili vrtuľníkom', 'hladičkou betónu'],
  ['betón sme prikryli dekou', 'dekou'],
  ['liali sme deku', 'betónová doska'],
  ['betónovali sme výťahové jadro', 'výťahové jadro'],
  ['zabetónovali sme základovku', 'základ.'],
  ['zábradlie sme natreli základovkou', 'základným náterom'],
  ['vymenili sme armatúru na vodovode', 'armatúra'],
  ['privarili sme pásovinu na bránu', 'pásovina'],
  ['do základov sme dali pásovinu', 'uzemňovací pás'],
  ['ponorkou sme čerpali vodu', 'Čerpadlom'],
  ['betón sme hutnili ponorákom', 'ponorným vibrátorom'],
  ['kosili sme trávu sekačkou', 'kosačkou'],
  ['doniesol tašku s náradím', 'tašku'],
  ['tehla je o 50 centov drahšia', '50 centov'],
  ['v dodávke chýbali 2 palety tehál', 'V dodávke'],
  ['okolo okien sme dali sieťku do lepidla', 'sklotextilná mriežka'],
])('chooses the sense of the homonym in „%s“', (transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toContain(expected);
});

test.each([
  ['doviezli 2 tony železa a odviezli suť', ['Betonárska výstuž|2|t|in']],
  ['doviezli 10 vriec jadrovky, vŕtali sme diery', ['Jadrová omietka|10|vrece|in']],
  ['vyliali sme pásy a dali izoláciu', ['Izolácia|null|null|used']],
  ['osadili sme vložku do dverí', ['Vložka zámku|null|null|used']],
  ['zapojili sme čerpadlo a čerpali vodu z jamy', []],
])('lists the materials of „%s“ by the sense of its homonym', (transcript, expected) => {
  expect(listMaterials(transcript)).toEqual(expected);
});

test.each([
  ['Jano skolaboval', 'Jano skolaboval.'],
  ['Jano si kľakol', 'Jano si kľakol.'],
  ['osa štípla Jana', 'Osa štipla Jana.'],
  ['bager nám kľakol', 'Rýpadlo zlyhalo.'],
  ['robotníci štrajkovali', 'Robotníci štrajkovali.'],
  ['centrála blbne', 'Elektrocentrála zlyháva.'],
  ['oko mu slzilo', 'Oko mu slzilo.'],
  ['ventil slzil', 'Ventil presakoval.'],
  ['bager nakopol rúru', 'Rýpadlo nakoplo rúru.'],
  ['nakopli sme centrálu', 'Naštartovala sa elektrocentrála.'],
  ['žeriav nám odišiel o tretej', 'Žeriav odišiel o 15.00 h.'],
  ['odišla miešačka na druhú stavbu', 'Odišla miešačka na druhú stavbu.'],
  ['odišla nám centrála', 'Zlyhala elektrocentrála.'],
  ['bager zhodil plot', 'Rýpadlo zhodilo plot.'],
  ['vytiahli sme stenu žeriavom', 'Vytiahla sa stena žeriavom.'],
  ['natiahli sme stenu do lepidla', 'Prestierkovala sa stena do lepidla.'],
  ['hodili sme 20 tehál do kontajnera', 'Uložilo sa 20 tehál do kontajnera.'],
  ['fúrikovali sme betón do základov', 'Vozil sa betón do základov.'],
])('chooses the sense of the verb in „%s“', (transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['urobili sme tlakovačku', 'tlakovačka'],
  ['urobili sme revízku', 'revízka'],
  ['kúpili sme 5 gumákov', 'gumákov'],
  ['vymurovali sme 40 plotoviek', 'plotoviek'],
  ['osadili sme 3 gule na dvere', 'gule'],
  ['vymenili sme vložku v zámku', 'v zámku'],
  ['natreli sme fasádu akrylátom', 'akrylátom'],
  ['napísali sme to fixom', 'fixom'],
  ['pumpovali sme betón', 'Pumpoval'],
  ['odrovnali sme terén', 'Odrovnal'],
  ['oklepali sme dlažbu', 'Oklepala'],
  ['spárovali sme ovládač s bránou', 'Spároval'],
  ['pritočili sme ventil', 'Pritočil'],
  ['vietor sfúkol plachtu', 'sfúkol'],
])('keeps the ambiguous word of „%s“ as spoken', (transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toContain(expected);
});

test.each([
  ['prišla matka investora', 'Prišla matka investora.'],
  ['prišla matka M12', 'Bola dodaná matica M12.'],
  ['volali z centrály', 'Volali z centrály.'],
  ['prúd sme brali z centrály', 'Prúd sa bral z elektrocentrály.'],
])('tells the everyday sense from the trade term in „%s“', (transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});
