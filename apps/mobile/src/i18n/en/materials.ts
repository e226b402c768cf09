export const materials = {
  title: 'Materials',
  name: 'Material name',
  unit: 'Unit',
  unitPlaceholder: 'unit',
  quantityOf: 'Quantity of {{name}}',
  directions: {
    used: 'Usage',
    in: 'Delivery',
  },
  errors: {
    ambiguous: 'The dot could separate thousands or decimals. Write 1250 or 1,25.',
    invalid: 'Enter a number above zero, such as 2.5.',
    unitMissing: 'Choose a unit.',
    nameAmbiguous: 'Choose which material you mean.',
  },
};
