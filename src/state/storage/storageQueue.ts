import { faultOf, type StorageFault } from './faults';
import type { Storage } from './Storage';

type Task<Result> = (storage: Storage) => Promise<Result>;

export interface StorageQueue {
  /** Replaces any unsaved write of the same record. A failed write is retried by the next call. */
  save(record: string, write: Task<void>): void;
  /** Runs after the writes asked for so far, even if they failed: a full disk must not block a delete. */
  run<Result>(task: Task<Result>): Promise<Result>;
  /** Gives up the unsaved writes of records that have been deleted. */
  forget(isDeleted: (record: string) => boolean): void;
}

/** One serial queue, so that nothing reorders. Reports null once every write is saved. */
export function createStorageQueue(
  opened: Promise<Storage>,
  report: (fault: StorageFault | null) => void,
): StorageQueue {
  // A Map keeps a replaced record in its place, so an exam is closed before the next one opens.
  const unsaved = new Map<string, Task<void>>();
  let tail: Promise<unknown> = opened;

  function enqueue<Result>(task: Task<Result>): Promise<Result> {
    const result = tail.then(() => opened).then(task);
    tail = result.catch(() => undefined);
    return result;
  }

  async function flush(storage: Storage): Promise<void> {
    try {
      for (const [record, write] of [...unsaved]) {
        await write(storage);
        if (unsaved.get(record) === write) {
          unsaved.delete(record);
        }
      }
      report(null);
    } catch (error) {
      report(faultOf(error));
    }
  }

  return {
    save(record, write) {
      unsaved.set(record, write);
      enqueue(flush);
    },
    run(task) {
      enqueue(flush);
      return enqueue(task);
    },
    forget(isDeleted) {
      [...unsaved.keys()]
        .filter(isDeleted)
        .forEach(record => unsaved.delete(record));
      enqueue(flush);
    },
  };
}
