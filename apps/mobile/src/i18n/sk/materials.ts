export const materials = {
  title: 'Materiál',
  name: 'Názov materiálu',
  unit: 'Jednotka',
  unitPlaceholder: 'jedn.',
  quantityOf: 'Množstvo: {{name}}',
  directions: {
    used: 'Spotreba',
    in: 'Dodávka',
  },
  errors: {
    ambiguous: 'Nie je jasné, či bodka oddeľuje tisíce. Píšte 1250 alebo 1,25.',
    invalid: 'Zadajte číslo väčšie ako nula, napríklad 2,5.',
    unitMissing: 'Vyberte jednotku.',
    nameAmbiguous: 'Vyberte, o ktorý materiál ide.',
  },
};
