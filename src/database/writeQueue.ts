import type { Database } from './types';

/** Must be safe to run again after a rollback. */
export type Write = (database: Database) => Promise<void>;

export interface WriteQueue {
  /** Writes enqueued in one synchronous run of code commit in the same transaction. */
  enqueueWrite(write: Write): void;
  /** Runs `task`, which no rollback can undo, once the writes enqueued before it have committed. */
  enqueueAfterCommit(task: () => Promise<void>): void;
  /** Resolves when every pending write has been committed or has failed once more. */
  flushWrites(): Promise<void>;
}

/**
 * Runs one transaction at a time, because overlapping expo-sqlite transactions share a connection.
 * Failed writes stay queued and run first in the next transaction, so the file always holds an
 * earlier state of the session and catches up when writing works again.
 */
export function createWriteQueue(
  database: Database,
  onError: (error: unknown) => void,
): WriteQueue {
  const pendingWrites: Write[] = [];
  const pendingTasks: (() => Promise<void>)[] = [];
  let lastCommit = Promise.resolve();
  let isCommitScheduled = false;

  async function commitPendingWrites(): Promise<void> {
    isCommitScheduled = false;
    const writes = [...pendingWrites];
    const tasks = [...pendingTasks];
    try {
      if (writes.length > 0) {
        await database.withTransactionAsync(async () => {
          for (const write of writes) await write(database);
        });
        pendingWrites.splice(0, writes.length);
      }
      for (const task of tasks) {
        await task();
        pendingTasks.shift();
      }
    } catch (error) {
      onError(error);
    }
  }

  function flushWrites(): Promise<void> {
    if (!isCommitScheduled) lastCommit = lastCommit.then(commitPendingWrites);
    isCommitScheduled = true;
    return lastCommit;
  }

  function enqueueWrite(write: Write): void {
    pendingWrites.push(write);
    void flushWrites();
  }

  function enqueueAfterCommit(task: () => Promise<void>): void {
    pendingTasks.push(task);
    void flushWrites();
  }

  return { enqueueWrite, enqueueAfterCommit, flushWrites };
}
