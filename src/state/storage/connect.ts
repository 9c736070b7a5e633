import { withTimeout } from '../withTimeout';
import { faultOf, TOO_SLOW, type StorageFault } from './faults';
import { createMemoryStorage } from './memoryStorage';
import type { Launch, Storage } from './Storage';

/** How long a patient can be kept waiting before the exam runs in memory instead. */
const OPEN_TIMEOUT_MS = 5000;

export interface Connection {
  readonly storage: Storage;
  readonly launch: Launch;
  /** Why the storage is the in-memory one, if it is. */
  readonly fault: StorageFault | null;
}

/** Never rejects. Opening includes the first load, because a garbage file fails only when read. */
export async function connect(
  open: () => Promise<Storage>,
): Promise<Connection> {
  const load = async (
    storage: Storage,
    fault: StorageFault | null,
  ): Promise<Connection> => ({
    storage,
    launch: await storage.load(),
    fault,
  });
  try {
    return await withTimeout(
      open().then(storage => load(storage, null)),
      OPEN_TIMEOUT_MS,
      TOO_SLOW,
    );
  } catch (error) {
    return load(createMemoryStorage(), faultOf(error));
  }
}
