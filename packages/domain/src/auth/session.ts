import type { Language } from '../text/language';

export interface Account {
  accountId: string;
  email: string;
  displayName: string;
  language: Language;
}

export interface Membership {
  companyId: string;
  uid: string;
}

export interface Identity {
  account: Account;
  /** `null` until the account creates or joins a company, and after its member is deactivated. */
  membership: Membership | null;
}

export interface Session extends Identity {
  token: string;
}
