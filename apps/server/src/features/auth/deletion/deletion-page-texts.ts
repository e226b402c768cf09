import type { ErrorCode, Language } from '@logbook/domain';

const SLOVAK_TEXTS = {
  title: 'Vymazať účet',
  retainedTitle: 'Čo zostane',
  retained:
    'Vaše meno zostane v\u00a0záznamoch zamestnávateľa: v\u00a0dochádzke, denníku, úlohách, správach a\u00a0pri fotkách.',
  erasedTitle: 'Čo natrvalo vymažeme',
  erased: 'Váš e-mail, heslo, všetky prihlásenia a\u00a0súradnice, ktoré zaznamenal váš telefón.',
  email: 'E-mail',
  password: 'Heslo',
  confirmation: 'Rozumiem, že sa to nedá vrátiť.',
  submit: 'Natrvalo vymazať účet',
  forgottenPassword: 'Zabudnuté heslo si obnovíte v aplikácii na prihlasovacej obrazovke.',
  deletedTitle: 'Účet je vymazaný',
  deletedText: 'Údaje uložené v telefóne odstránite odinštalovaním aplikácie.',
  errors: {
    invalid_input: 'Zadajte e-mail a heslo a potvrďte vymazanie.',
    invalid_credentials: 'E-mail alebo heslo nesedí. Skúste to znova.',
    last_owner: 'Ste jediný majiteľ firmy. Najprv ju v aplikácii odovzdajte alebo uzavrite: Profil › Vymazať účet.',
    rate_limited: 'Priveľa pokusov. Skúste to o chvíľu.',
    internal_error: 'Server má poruchu. Skúste to o chvíľu.',
  },
};

export type DeletionPageTexts = typeof SLOVAK_TEXTS & { errors: Partial<Record<ErrorCode, string>> };

export const DELETION_PAGE_TEXTS: Record<Language, DeletionPageTexts> = {
  sk: SLOVAK_TEXTS,
  en: {
    title: 'Delete account',
    retainedTitle: 'What stays',
    retained: "Your name stays on your employer's records: attendance, the log, tasks, messages and photos.",
    erasedTitle: 'What we delete permanently',
    erased: 'Your e-mail, password, all sign-ins and the coordinates that your phone recorded.',
    email: 'E-mail',
    password: 'Password',
    confirmation: 'I understand that this cannot be undone.',
    submit: 'Delete account permanently',
    forgottenPassword: "You can reset a forgotten password on the app's sign-in screen.",
    deletedTitle: 'Your account is deleted',
    deletedText: 'Uninstall the app to remove the data stored on your phone.',
    errors: {
      invalid_input: 'Enter your e-mail and password, and confirm the deletion.',
      invalid_credentials: 'The e-mail or password is wrong. Try again.',
      last_owner:
        "You are the company's only owner. First hand it over or close it in the app: Profile › Delete account.",
      rate_limited: 'Too many attempts. Try again in a while.',
      internal_error: 'The server has a fault. Try again in a while.',
    },
  },
};
