import { expect, test } from 'vitest';
import { listMaterials } from './list-materials';

test.each([
  ['was not accepted', 'doviezli 5 paliet tehál ale neprevzali sme ich'],
  ['was refused', 'doviezli 5 paliet tehál ale odmietli sme ich prevziať'],
  ['was refused in the passive voice', 'doviezli 3 palety tehál, ale neboli prevzaté'],
  ['was returned', 'doviezli 20 vriec cementu, vrátili sme to'],
  ['had to be returned', 'doviezli 20 vriec cementu ale museli sme ho vrátiť'],
  ['was sent back', '5 paliet tehál sme poslali späť'],
  ['was sent back in its vehicle', 'doviezli 7 kubíkov betónu, bol riedky, mix sme poslali späť'],
  ['the driver took back', 'doviezli 8 okien ale šofér ich zobral naspäť'],
  ['was returned in its whole quantity', 'doviezli 5 paliet tehál, všetkých 5 paliet sme vrátili'],
  ['was returned after a remark on a property', 'doviezli 8 okien ale mali zlý rozmer tak sme ich vrátili'],
  ['was returned after its quantity was stated', 'doviezli tehly, bolo ich 5 paliet, ale vrátili sme ich'],
  ['is the reason for a return', 'mix sme poslali späť lebo doviezli zlý betón'],
])('lists no delivery that %s', (_name, transcript) => {
  expect(listMaterials(transcript)).toEqual([]);
});

test.each([
  ['a return of a smaller quantity', 'dve palety sme poslali späť'],
  ['a return of a part that a remark counts', 'dve boli rozbité, šofér ich zobral späť'],
  ['a return of a part that an adjective selects', 'rozbité tehly sme vrátili'],
  ['a return of the remainder', 'čo zostalo sme vrátili'],
  ['a return of the packaging', 'palety sme vrátili'],
  ['a return of something else', 'požičali sme si vibrátor a večer sme ho vrátili'],
  ['a planned return', 'zajtra ich vrátime'],
  ['a negated return', 'nevrátili sme ich'],
  ['a move to the store', 'vrátili sme ich do skladu'],
  ['a return of the crew', 'potom sme sa vrátili'],
  ['a second trip of the supplier', 'vrátili sa až poobede'],
  ['a hypothetical return', 'najradšej by sme ich vrátili'],
  ['the departure of the vehicle', 'kamión išiel späť'],
  ['a dismissal of the unloaded vehicle', 'zložili sme ich a auto sme poslali späť'],
  ['a failed inspection', 'dozor to neprevzal'],
])('keeps a delivery after %s', (_name, continuation) => {
  expect(listMaterials(`doviezli 5 paliet tehál, ${continuation}`)).toEqual(['Tehla|5|paleta|in']);
});

test.each([
  ['a noun', 'cement sme vrátili'],
  ['a singular pronoun', 'ten sme vrátili'],
  ['a remark', 'cement bol mokrý tak sme to vrátili'],
])('cancels only the material that %s selects', (_name, continuation) => {
  expect(listMaterials(`doviezli 5 paliet tehál a 20 vriec cementu, ${continuation}`)).toEqual(['Tehla|5|paleta|in']);
});

test('cancels only the latest delivery of a material', () => {
  const transcript = 'ráno doviezli 7 kubíkov betónu, poobede doviezli 5 kubíkov betónu ale ten sme poslali späť';

  expect(listMaterials(transcript)).toEqual(['Betón|7|m³|in']);
});

test('keeps a delivery that was partly used before the return', () => {
  const transcript = 'doviezli 20 vriec cementu, minuli sme 3 vrecia a potom sme cement vrátili';

  expect(listMaterials(transcript)).toEqual(['Cement|20|vrece|in', 'Cement|3|vrece|used']);
});
