import {
  type CodePurpose,
  type Language,
  VERIFICATION_CODE_LIFETIME_MIN,
  type VerificationCodeInput,
} from '@logbook/domain';
import type { Mail } from '../../adapters/mailer';

interface MailTexts {
  greeting: string;
  validity: string;
  closing: string;
  code: Record<CodePurpose, { subject: string; body: string }>;
  notice: Record<CodePurpose, { subject: string; body: string }>;
}

const APP_NAME = 'Stavebný denník';

const MAIL_TEXTS: Record<Language, MailTexts> = {
  sk: {
    greeting: 'Dobrý deň,',
    validity: `Kód platí ${VERIFICATION_CODE_LIFETIME_MIN} minút. Nikomu ho neposielajte.`,
    closing: 'Ak ste o tento e-mail nežiadali, môžete ho ignorovať.',
    code: {
      registration: { subject: 'overovací kód', body: 'registráciu dokončíte zadaním tohto kódu v aplikácii:' },
      password_reset: {
        subject: 'kód na obnovenie hesla',
        body: 'nové heslo si nastavíte zadaním tohto kódu v aplikácii:',
      },
    },
    notice: {
      registration: {
        subject: 'účet už máte',
        body: 'pre túto adresu už účet existuje. Prihláste sa svojím heslom. Ak si ho nepamätáte, obnovte si ho na prihlasovacej obrazovke.',
      },
      password_reset: {
        subject: 'účet sme nenašli',
        body: 'pre túto adresu nemáme žiadny účet, preto heslo nemožno obnoviť. Skúste inú adresu alebo sa v aplikácii zaregistrujte.',
      },
    },
  },
  en: {
    greeting: 'Hello,',
    validity: `The code is valid for ${VERIFICATION_CODE_LIFETIME_MIN} minutes. Do not share it with anyone.`,
    closing: 'If you did not ask for this e-mail, you can ignore it.',
    code: {
      registration: { subject: 'verification code', body: 'Enter this code in the app to finish your registration:' },
      password_reset: { subject: 'password reset code', body: 'Enter this code in the app to set a new password:' },
    },
    notice: {
      registration: {
        subject: 'you already have an account',
        body: 'This address already has an account. Sign in with your password, or reset it on the sign-in screen.',
      },
      password_reset: {
        subject: 'no account found',
        body: 'This address has no account, so there is no password to reset. Try another address, or register in the app.',
      },
    },
  },
};

function createMail({ email, language }: VerificationCodeInput, subject: string, paragraphs: string[]): Mail {
  const { greeting, closing } = MAIL_TEXTS[language];
  return {
    to: email,
    subject: `${APP_NAME}: ${subject}`,
    text: [greeting, ...paragraphs, closing, APP_NAME].join('\n\n'),
  };
}

export function createCodeMail(input: VerificationCodeInput, code: string): Mail {
  const texts = MAIL_TEXTS[input.language];
  const { subject, body } = texts.code[input.purpose];
  return createMail(input, subject, [body, code, texts.validity]);
}

/** Creates the mail that replaces a registration code for a registered address, or a reset code for an unknown one. */
export function createNoticeMail(input: VerificationCodeInput): Mail {
  const { subject, body } = MAIL_TEXTS[input.language].notice[input.purpose];
  return createMail(input, subject, [body]);
}
