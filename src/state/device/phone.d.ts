/** What differs between iOS and Android. Metro picks the twin. */
export interface Phone {
  /** Null when the messaging app would not receive this text whole. */
  smsLink(text: string): string | null;
  announce(text: string): void;
  /** Undefined for SQLite's default folder. */
  databaseFolder(): Promise<string | undefined>;
}

export const phone: Phone;
