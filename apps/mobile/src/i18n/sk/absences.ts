export const absences = {
  title: 'Neprítomnosť',
  who: 'Kto chýba',
  kind: 'Dôvod',
  note: 'Poznámka',
  until: 'do {{day}}',
  add: 'Zapísať neprítomnosť',
  save: 'Zapísať neprítomnosť',
  saved: 'Neprítomnosť je zapísaná',
  delete: 'Vymazať neprítomnosť',
  deleteTitle: 'Vymazať neprítomnosť?',
  deleted: 'Neprítomnosť je vymazaná',
  conflict: 'V tomto období už je zapísaná neprítomnosť: {{names}}.',
  kinds: {
    leave: 'Dovolenka',
    sickness: 'PN',
    doctor: 'Lekár',
    bad_weather: 'Zlé počasie',
  },
  rangeErrors: {
    reversed: 'Koniec obdobia je pred jeho začiatkom.',
    tooLong: 'Naraz sa dá zapísať najviac rok.',
  },
};
