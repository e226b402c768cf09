export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}
