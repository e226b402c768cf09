export const company = {
  setupTitle: 'Ako chcete začať?',
  setupIntro: 'Zákazky, dochádzka aj náradie patria firme. Založte si vlastnú alebo sa pridajte k partii.',
  create: {
    title: 'Založiť firmu',
    description: 'Som majiteľ alebo živnostník',
    busy: 'Zakladáme firmu…',
  },
  join: {
    title: 'Pridať sa k firme',
    description: 'Mám pozývací kód',
    busy: 'Pridávame vás…',
  },
  name: 'Názov firmy',
  logo: 'Logo firmy',
  logoHint: 'Bude v hlavičke výkazov',
  inviteCode: 'Pozývací kód',
  inviteCodeHint: '{{length}} znakov',
  inviteHint: 'Kolegovia ho zadajú pri vytváraní účtu.',
  sendInvitation: 'Poslať pozvánku',
  workingAlone: 'Pracujem bez partie',
  invitation:
    'Pridajte sa k firme {{company}} v aplikácii Stavebný denník. Vytvorte si účet a zadajte pozývací kód {{code}}.',
};
