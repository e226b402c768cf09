import type { DetectedMaterial, FormattedLog, MaterialUnit } from '@logbook/domain';

function defineDelivery(name: string, qty: number, unit: MaterialUnit): DetectedMaterial {
  return { name, qty, unit, direction: 'in' };
}

function defineUsage(name: string, qty: number, unit: MaterialUnit): DetectedMaterial {
  return { name, qty, unit, direction: 'used' };
}

function defineEntry(formalText: string, materials: DetectedMaterial[] = [], machines: string[] = []): FormattedLog {
  return { formalText, materials, machines };
}

// Each list repeats when it ends. A delivery precedes its usage, so that no stock is ever negative.

export const LIPOVA_MORNING_ENTRIES = [
  defineEntry('Vykonalo sa poučenie pracovníkov o bezpečnosti pri práci vo výškach.'),
  defineEntry('Vykonala sa kontrola lešenia a ochranných zábradlí. Nedostatky neboli zistené.'),
  defineEntry('Geodet vytýčil osi nosných stien a overil výškové body.'),
  defineEntry('Materiál sa presunul žeriavom na pracovné podlažie.', [], ['Žeriav']),
  defineEntry(
    'Uskutočnil sa kontrolný deň za účasti investora a stavebného dozoru. Práce postupujú podľa harmonogramu.',
  ),
  defineEntry('Vyčistila sa prístupová cesta a odviezol sa kontajner so stavebným odpadom.', [], ['Nákladné auto']),
  defineEntry('Pre výpadok elektrickej energie boli práce prerušené na 40 minút.'),
  defineEntry('Projektant odsúhlasil posun dverného otvoru na chodbe o 15 cm.'),
  defineEntry('Skontrolovala sa zvislosť a rovinnosť muriva. Odchýlky sú v tolerancii.'),
  defineEntry('Premiestnilo sa pracovné lešenie a doplnilo sa osvetlenie schodiska.'),
  defineEntry('Koordinátor bezpečnosti skontroloval stavenisko a nariadil zakryť otvory v strope.'),
];

export const LIPOVA_WORK_ENTRIES = ['A', 'B', 'C'].flatMap((section) => [
  defineEntry(
    `Bolo dodaných 14 paliet tehál a 60 vriec malty. Začalo sa murovanie obvodových stien sekcie ${section} na 2. NP.`,
    [defineDelivery('Tehla', 14, 'paleta'), defineDelivery('Malta', 60, 'vrece')],
    ['Nákladné auto'],
  ),
  defineEntry(
    `Pokračovalo murovanie obvodových stien sekcie ${section}. Spotrebovalo sa 5 paliet tehál a 22 vriec malty.`,
    [defineUsage('Tehla', 5, 'paleta'), defineUsage('Malta', 22, 'vrece')],
    ['Miešačka'],
  ),
  defineEntry(
    `Vymurovali sa vnútorné nosné steny sekcie ${section}. Spotrebovali sa 4 palety tehál a 18 vriec malty.`,
    [defineUsage('Tehla', 4, 'paleta'), defineUsage('Malta', 18, 'vrece')],
    ['Miešačka'],
  ),
  defineEntry(
    `Bolo dodaných 18 prekladov. Nad otvormi sekcie ${section} sa osadilo 16 z nich.`,
    [defineDelivery('Preklad', 18, 'ks'), defineUsage('Preklad', 16, 'ks')],
    ['Žeriav'],
  ),
  defineEntry(`Zhotovilo sa debnenie venca a stĺpov sekcie ${section}. Bolo dodaných 950 kg výstuže.`, [
    defineDelivery('Výstuž', 950, 'kg'),
  ]),
  defineEntry(
    `Do venca a stĺpov sekcie ${section} sa uložilo 820 kg výstuže. Stavebný dozor výstuž prevzal a povolil betonáž.`,
    [defineUsage('Výstuž', 820, 'kg')],
  ),
  defineEntry(
    `Bolo dodaných 18 m³ betónu. Prebehla betonáž venca a stĺpov sekcie ${section} v objeme 12,5 m³.`,
    [defineDelivery('Betón', 18, 'm³'), defineUsage('Betón', 12.5, 'm³')],
    ['Domiešavač', 'Čerpadlo na betón'],
  ),
  defineEntry(
    `Ošetroval sa čerstvý betón. Rýpadlo vyhĺbilo ryhu pre kanalizačnú prípojku sekcie ${section}.`,
    [],
    ['Rýpadlo'],
  ),
  defineEntry(
    `Bolo dodaných 6 t piesku. Prípojka sekcie ${section} sa uložila do lôžka z 5,5 t piesku a zásyp sa zhutnil.`,
    [defineDelivery('Piesok', 6, 't'), defineUsage('Piesok', 5.5, 't')],
    ['Vibračná doska'],
  ),
  defineEntry(
    `Oddebnil sa veniec a vymurovali sa priečky sekcie ${section}. Spotrebovali sa 3 palety tehál a 12 vriec malty.`,
    [defineUsage('Tehla', 3, 'paleta'), defineUsage('Malta', 12, 'vrece')],
  ),
]);

export const MODRANKA_ENTRIES = ['na prízemí', 'na poschodí', 'v podkroví', 'v garáži'].flatMap((location) => [
  defineEntry(`Vyfrézovali sa drážky pre elektroinštaláciu ${location}.`),
  defineEntry(`Bolo dodaných 200 m kábla. Na rozvody ${location} sa použilo 170 m.`, [
    defineDelivery('Kábel', 200, 'm'),
    defineUsage('Kábel', 170, 'm'),
  ]),
  defineEntry(`Investor odsúhlasil polohu zásuviek a vypínačov ${location}.`),
  defineEntry(`Vykonala sa tlaková skúška vodovodu ${location}. Skúška vyhovela.`),
  defineEntry(`Bolo dodaných 80 vriec omietky. Steny ${location} sa očistili a napenetrovali.`, [
    defineDelivery('Omietka', 80, 'vrece'),
  ]),
  defineEntry(
    `Omietli sa steny ${location}. Spotrebovalo sa 46 vriec omietky.`,
    [defineUsage('Omietka', 46, 'vrece')],
    ['Omietačka'],
  ),
  defineEntry(
    `Omietli sa stropy a ostenia ${location}. Spotrebovalo sa 28 vriec omietky.`,
    [defineUsage('Omietka', 28, 'vrece')],
    ['Omietačka'],
  ),
  defineEntry(`Priestory ${location} sa vyčistili a začalo sa ich vysúšanie.`),
]);

export const ZAVAR_ENTRIES = ['A', 'B', 'C'].flatMap((axis) => [
  defineEntry(`Odstránila sa ornica a vytýčili sa pätky v osi ${axis}.`, [], ['Nakladač']),
  defineEntry(`Vyhĺbili sa jamy pre pätky v osi ${axis}. Geológ prevzal základovú škáru.`, [], ['Rýpadlo']),
  defineEntry(
    `Bolo dodaných 48 t štrku. Do podsypu v osi ${axis} sa zhutnilo 42 t.`,
    [defineDelivery('Štrk', 48, 't'), defineUsage('Štrk', 42, 't')],
    ['Nákladné auto', 'Valec'],
  ),
  defineEntry(`Vykonala sa zaťažovacia skúška podsypu v osi ${axis}. Výsledok vyhovuje projektu.`),
]);

export const TODAY_ENTRIES = [
  {
    minuteOfDay: 7 * 60 + 20,
    content: defineEntry('Vykonala sa kontrola debnenia a výstuže schodiska na 2. NP. Nedostatky neboli zistené.'),
  },
  {
    minuteOfDay: 7 * 60 + 45,
    content: defineEntry(
      'Bolo dodaných 8 paliet tehál. Žeriav ich uložil na pracovné podlažie.',
      [defineDelivery('Tehla', 8, 'paleta')],
      ['Žeriav'],
    ),
  },
];
