export const home = {
  title: 'Domov',
  welcome: 'Vitajte, {{name}}',
  greetings: {
    morning: 'Dobré ráno, {{name}}',
    day: 'Dobrý deň, {{name}}',
    evening: 'Dobrý večer, {{name}}',
  },
  emptyTitle: 'Na dnes nemáte žiadne úlohy',
  emptyHint: 'Nové úlohy a správy sa ukážu tu.',
  firstSteps: 'Prvé kroky',
  stepsDone_one: 'Hotový {{count}} zo 4',
  stepsDone_few: 'Hotové {{count}} zo 4',
  stepsDone_many: 'Hotové {{count}} zo 4',
  stepsDone_other: 'Hotových {{count}} zo 4',
  steps: {
    company: {
      title: 'Firma je založená',
      hint: '{{companyName}}',
    },
    project: {
      title: 'Vytvorte zákazku',
      hint: 'Stačí názov a miesto na mape',
    },
    invite: {
      title: 'Pozvite partiu',
      hint: 'Pošlite im kód {{code}}',
    },
    entry: {
      title: 'Nadiktujte prvý záznam',
      hint: 'Hovorte tak, ako na stavbe',
    },
  },
  noProjectHint: 'Vytvorte prvú a môžete začať zapisovať.',
  askForProject: 'K zákazke vás pridá vedúci ({{names}}). Potom si tu zapíšete príchod.',
  needsAttention: 'Vyžaduje pozornosť',
  showMore_one: 'Zobraziť {{count}} ďalšiu',
  showMore_few: 'Zobraziť ďalšie {{count}}',
  showMore_many: 'Zobraziť ďalších {{count}}',
  showMore_other: 'Zobraziť ďalších {{count}}',
  showFewer: 'Zobraziť menej',
  attention: {
    memberWithoutProject: 'Nový člen nemá zákazku',
    crewNotCheckedOut: 'Partia nemá zapísaný odchod',
    draftReady: 'Návrh čaká na potvrdenie',
    draftQueued: 'Záznam čaká na spracovanie',
  },
};
