import { createWriteQueue, type Write } from '@/database/writeQueue';

import { addWriteFaults } from '../../dev/standIns/faultyDatabase';
import { SqliteFile } from '../support/sqliteFile';
import { flushPromises } from '../support/storeInspection';

async function createQueue() {
  const file = await SqliteFile.create();
  file.query('CREATE TABLE entry (value INTEGER)');
  const shouldFailWrite = jest.fn(() => false);
  const database = addWriteFaults(file.connect(), shouldFailWrite);
  const onError = jest.fn();
  return {
    ...createWriteQueue(database, onError),
    shouldFailWrite,
    onError,
    transactionSpy: jest.spyOn(database, 'withTransactionAsync'),
    readValues: () => file.query('SELECT value FROM entry ORDER BY rowid').map((row) => row.value),
  };
}

function createInsert(value: number): Write {
  return async (database) =>
    void (await database.runAsync('INSERT INTO entry VALUES (?)', [value]));
}

let queue: Awaited<ReturnType<typeof createQueue>>;

beforeEach(async () => {
  queue = await createQueue();
});

describe('when writes succeed', () => {
  it('commits writes in order without an explicit flush', async () => {
    [3, 1, 2].map(createInsert).forEach(queue.enqueueWrite);
    await flushPromises();
    expect(queue.readValues()).toEqual([3, 1, 2]);
  });

  it('batches synchronously enqueued writes into one transaction', async () => {
    [1, 2, 3].map(createInsert).forEach(queue.enqueueWrite);
    await queue.flushWrites();
    expect(queue.transactionSpy).toHaveBeenCalledTimes(1);
  });

  it('opens no transaction for an empty queue', async () => {
    await queue.flushWrites();
    expect(queue.transactionSpy).not.toHaveBeenCalled();
  });

  it('holds a write until the running transaction has committed', async () => {
    let finishFirstWrite: () => void;
    queue.enqueueWrite(() => new Promise((resolve) => (finishFirstWrite = resolve)));
    queue.enqueueWrite(createInsert(1));
    await flushPromises();
    queue.enqueueWrite(createInsert(2));
    await flushPromises();
    expect(queue.transactionSpy).toHaveBeenCalledTimes(1);

    finishFirstWrite();
    await queue.flushWrites();
    expect(queue.readValues()).toEqual([1, 2]);
  });
});

describe('when the second write of a batch fails', () => {
  beforeEach(async () => {
    queue.shouldFailWrite.mockReturnValueOnce(false).mockReturnValue(true);
    [1, 2].map(createInsert).forEach(queue.enqueueWrite);
    await flushPromises();
  });

  it('rolls back the first write too', () => {
    expect(queue.readValues()).toEqual([]);
  });

  it('reports the error once and does not retry in a loop', () => {
    expect(queue.onError.mock.calls).toEqual([[expect.any(Error)]]);
  });

  it('resolves a flush while writing still fails', async () => {
    await expect(queue.flushWrites()).resolves.toBeUndefined();
  });

  it('commits the failed writes once, before the next write', async () => {
    queue.shouldFailWrite.mockReturnValue(false);
    queue.enqueueWrite(createInsert(3));
    await flushPromises();
    expect(queue.readValues()).toEqual([1, 2, 3]);
  });

  it('commits the failed writes on the next flush', async () => {
    queue.shouldFailWrite.mockReturnValue(false);
    await queue.flushWrites();
    expect(queue.readValues()).toEqual([1, 2]);
  });
});

describe('enqueueAfterCommit', () => {
  it('holds the task until the earlier writes have committed', async () => {
    const task = jest.fn();
    queue.shouldFailWrite.mockReturnValueOnce(true);
    queue.enqueueWrite(createInsert(1));
    queue.enqueueAfterCommit(task);
    await flushPromises();
    expect(task).not.toHaveBeenCalled();

    await queue.flushWrites();
    expect(task).toHaveBeenCalledTimes(1);
  });

  it('retries a failed task without repeating the committed writes', async () => {
    const task = jest.fn().mockRejectedValueOnce(new Error('Storage is full'));
    queue.enqueueWrite(createInsert(1));
    queue.enqueueAfterCommit(task);
    await flushPromises();
    await queue.flushWrites();
    await queue.flushWrites();
    expect(task).toHaveBeenCalledTimes(2);
    expect(queue.readValues()).toEqual([1]);
  });
});
