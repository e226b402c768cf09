export const members = {
  roles: {
    owner: 'Majiteľ',
    manager: 'Vedúci',
    worker: 'Pracovník',
  },
  count_one: '{{count}} človek',
  count_few: '{{count}} ľudia',
  count_many: '{{count}} človeka',
  count_other: '{{count}} ľudí',
  nobody: 'Nikto',
  you: 'Vy',
  search: 'Hľadať meno',
  noMatch: 'Nikoho takého sme nenašli.',
};
