import { phone } from './phone';

export const databaseFolder: () => Promise<string | undefined> =
  phone.databaseFolder;
