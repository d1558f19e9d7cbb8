export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once a mail server has taken it. */
  send(mail: Mail): Promise<void>;
}
