/** A browser has one private file system for the origin, and no folder to choose. */
export const databaseFolder = async (): Promise<string | undefined> =>
  undefined;
