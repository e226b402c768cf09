type Sense = [term: string, cue?: RegExp];

const BOX_SENSES: Sense[] = [
  ['elektroinštalačná krabica', /(?:osad|sadrova[lt]|vrt|sek|zapoj|zapaj)\w* (?:\S+ ){0,2}@/],
  ['balenie', /@\w+ (?:\w+ych )?\w+(?:ov|iek|ok|ic)\b(?<!\b(?:stvrtok|utorok|piatok|pondelok))/],
  ['elektroinštalačná krabica', /kab[el]|cyky|elektr|svork|zasuv|vypinac|sadrova[lt]|draz|slic|chranick/],
  ['krabica', /\b(?:do|v|z|pri) @/],
  ['balenie'],
];

/**
 * The senses of words that have several lexicon entries. A sense is the entry's standard term and a cue, which is
 * matched against the nearby words without diacritics; `@` marks the start of the word itself. The first match
 * applies, and the last sense is the default.
 */
export const HOMONYMS = new Map<string, Sense[]>([
  [
    'žaba',
    [
      [
        'žaba',
        /(?:nasl|nasiel|chyti|vylovi|skak|skoci|kvak|sedel|ziv[aeu]|zachran)\w* (?:\w+ ){0,3}@|@\w+ (?:\w+ )?(?:skak|vyskoc|kvak)|ochranar|ryb[na]|potok|jazierk\w* (?:\w+ ){0,5}@zab[ay]/,
      ],
      ['vibračné ubíjadlo'],
    ],
  ],
  ['mix', [['kombinácia', /@\w+ (?:\w+(?:ej|ych|eho) |farieb|odtien|dvoch|piesku|cementu|strku)/], ['autodomiešavač']]],
  [
    'hruška',
    [
      [
        'hruška',
        /(?:\bstar\w+|\bpod|vyrub\w+|spilil\w*|vypilil\w*|orezal\w*|zrezal\w*|vytrh\w+|koren\w*|such\w+) (?:\w+ ){0,2}@|@\w+ v zahrade|spil|vyrub|jablo|strom|konar/,
      ],
      ['autodomiešavač'],
    ],
  ],
  [
    'pumpa',
    [
      [
        'čerpacia stanica',
        /\bna @pumpe|(?:skocil|siel|sli|behol)\w* (?:\w+ ){0,3}na @|\bpo @|jazd\w* (?:z|na) @|(?:tank|naft|benzin)\w* (?:\w+ ){0,3}(?:na|z) @|(?:na|z) @\w+ (?:\w+ ){0,3}(?:natank|naft|benzin)/,
      ],
      ['kalové čerpadlo', /\bvod[auy]\b|cerpa|zatop|zaplav|vytop|kalov/],
      ['čerpadlo na betón', /beton|mix|hrusk|domiesav|kubik|liali/],
      ['čerpadlo'],
    ],
  ],
  ['čerpadlo', [['obehové čerpadlo', /(?:osad|montov|vymen|zapoj)\w* (?:\w+ ){0,3}@/], ['čerpadlo']]],
  [
    'píla',
    [
      ['píla', /\b(?:z|od) @pily|\bna @pilu|(?<!(?:rez|pil)\w+ (?:\w+ ){0,3})\bna @pile(?! (?:\w+ ){0,2}\w*rez)/],
      ['elektrická píla'],
    ],
  ],
  ['blok', [['blok', /@bloku? [a-f]\d?\b(?! \w+li\b)|\b(?:v|na|pri|za|pred) (?:\w+ )?@blok(?:u|om)\b/], ['tvárnica']]],
  ['žehlička', [['polyfúzna zváračka', /zvar|rur|trubk|ppr|potrub|rozvod/], ['vibračná doska']]],
  ['kocka', [['skúšobná kocka', /labor|labak|vzork|skus(?:k|ob)|odobr\w+ (?:\w+ )?@/], ['dlažobná kocka']]],
  ['zakladačka', [['zakladacia malta', /\brad|tehl|tvarnic|murov|vrec|vriec/], ['zakladacia lišta']]],
  ['krabica', BOX_SENSES],
  ['krabička', BOX_SENSES],
  ['teleskop', [['teleskopická kotva', /kotv|foli|fatrafol/], ['teleskopický manipulátor']]],
  [
    'doska',
    [
      ['vibračná doska', /(?:hutn|ubi[jl]|vibrov|presl|prebehl)\w* (?:\w+ ){0,5}@doskou|@doskou (?:\w+ ){0,3}z?hutn/],
      ['doska', /@dos(?:iek|kami|kach)|(?<!betonaz |debnenie |vystuz |do |z |okraj |kraj |okolo )@dosky/],
      ['betónová doska'],
    ],
  ],
  [
    'kladivo',
    [
      ['búracie kladivo', /(?:bura|seka|zbija|rozbija)\w* (?:\w+ ){0,5}@|@\w+ (?:\w+ ){0,3}\w*(?:bura|seka)/],
      ['kladivo'],
    ],
  ],
  [
    'ruka',
    [
      [
        'hydraulická ruka',
        /(?:auto|autom|kamion|nakladiak|tatr\w+|avia) s @rukou|(?:zloz|sklad|vyloz|vyklad)\w* (?:\w+ ){0,3}@rukou/,
      ],
      ['vrstva', /(?:prv|druh|treti|posledn|dve|tri|jedn)\w* @/],
      ['ruka'],
    ],
  ],
  [
    'dodávka',
    [
      [
        'dodávkové vozidlo',
        /@dodavkou|(?:vie?zla|startovala|pokazila) (?:\w+ ){0,2}@dodavka|@dodavka (?:\w+ )?(?:dov|priv|odv)|\b(?:v|do) @/,
      ],
      ['dodávka'],
    ],
  ],
  [
    'výťah',
    [['stavebný výťah', /@vytahom|@\w+ (?:\w+ ){0,2}(?:isiel|bezal|vozil|vyvaz|vyviez|dvihal|pokazil)/], ['výťah']],
  ],
  ['flexa', [['flexibilné lepidlo', /@\w+ (?:\S+ ){0,3}vri?ec|vri?ec\w* @/], ['uhlová brúska']]],
  [
    'elektrika',
    [
      [
        'elektrina',
        /(?:vypad|vypl|vypn|nesl|nebol|nemal|nemam|nejde|odstav|odpoj|pripoj|pustil|bez)\w* (?:\w+ ){0,2}@|@\w+ (?:\w+ )?(?:vypad|nesla|nebola|nejde|isla)/,
      ],
      ['elektroinštalácia'],
    ],
  ],
  ['šalovačka', [['debniaca tvárnica', /@\w+(?:ky|iek|kami)\b/], ['debnenie']]],
  ['vložka', [['komínová vložka', /komin/], ['stropná vložka']]],
  ['pásovka', [['pásová brúska', /brus/], ['pásová píla']]],
  ['fuga', [['škárovacia hmota', /@\w+ (?:\S+ ){0,5}(?:kil|kg|vri?ec|vedr)|(?:kil|kg|vri?ec|vedr)\w* @/], ['škára']]],
  ['búračka', [['búracie kladivo', /@\w+ou\b/], ['búracie práce']]],
  ['jadro', [['bytové jadro', /umakart|panelak|bura|rozobr|@\w+ (?:\w+ )?von\b/], ['jadrová omietka']]],
  [
    'bordel',
    [
      ['odpad', /@bordelu|(?:odv|vyv|vyn|nal|nakl)\w+ (?:\w+ ){0,3}@|@\w+ (?:\w+ ){0,2}(?:odv|vyv|vyn|nal)/],
      ['neporiadok'],
    ],
  ],
  [
    'voda',
    [
      [
        'rozvod vody',
        /(?:zvar|rozvied|tlakov|lisov)\w+ (?:sme )?@vodu|@vodu (?:\w+ ){0,4}\w*(?:zvar|rozvied|tlakoval|lisoval)/,
      ],
      ['voda'],
    ],
  ],
  ['jadrovka', [['jadrová vŕtačka', /vrt|prestup|otvor|dier/], ['jadrová omietka']]],
  [
    'obaľovačka',
    [
      ['obaľovňa', /\b(?:z|v|na|do) @|@obalovacka (?:\w+ )?(?:ne)?(?:stal|stoj|ma\b|mal|isl|sl|fung|posl|dod|vyr)/],
      ['asfaltová zmes'],
    ],
  ],
  ['železo', [['železo', /zber|srot|tried|\bstar\w+ @|odvi?e?z|hrdz/], ['betonárska výstuž']]],
  ['lata', [['sťahovacia lata', /@latou/], ['strešná lata']]],
  ['ihla', [['ponorný vibrátor', /beton|hutn|vibr|mix|lial/], ['ihla']]],
  ['sieťka', [['sieť proti hmyzu', /hmyz|okn|okien|komar/], ['sklotextilná mriežka']]],
  ['pás', [['asfaltový pás', /natav|ipa\b|izol|horak|roliek|rolk/], ['pás']]],
]);
