import { POINTS } from '@/content/course';
import { resetAppStores } from '@/stores/appStores';
import type { AttemptPlan } from '@/stores/attemptPlan';
import type { HighlightTarget } from '@/stores/highlightStore';

import { FakeDevice } from '../support/fakeDevice';
import { SqliteFile } from '../support/sqliteFile';
import {
  answerQuestion,
  completeAttempt,
  launchStores,
  startAttempt,
} from '../support/storeDriver';
import {
  dumpTables,
  expectConsistentFile,
  flushPromises,
  getUserState,
  listNonEmptyTables,
  relaunchStores,
  type LaunchedStores,
} from '../support/storeInspection';

/** Returns the learner's actions in order. */
type Scenario = (stores: LaunchedStores) => (() => unknown)[];
type FailureRule = (statementIndex: number) => boolean;

const HIGHLIGHT_TARGET: HighlightTarget = { pointId: POINTS[0].id, field: 'explanation' };

/** A file with rows in all seven tables, written through the stores on 11 January. */
let initialBytes: Uint8Array;

beforeAll(async () => {
  const stores = await launchStores();
  completeAttempt(stores, { type: 'lesson', pointId: POINTS[0].id });
  stores.progressStore.getState().recordQuest(1, 15);
  stores.highlightStore.getState().addHighlight(HIGHLIGHT_TARGET, { start: 0, end: 5 });
  await flushPromises();
  initialBytes = stores.device.file.exportBytes();
});

function createAttemptScenario(plan: AttemptPlan): Scenario {
  return (stores) => {
    const attempt = startAttempt(stores, plan);
    return attempt.getState().run.questions.map((_, index) => () => {
      jest.advanceTimersByTime(2000);
      answerQuestion(attempt, index !== 1);
    });
  };
}

const highlightScenario: Scenario = ({ highlightStore }) => {
  const { addHighlight, clearHighlight } = highlightStore.getState();
  return [
    () => addHighlight(HIGHLIGHT_TARGET, { start: 10, end: 15 }),
    () => addHighlight(HIGHLIGHT_TARGET, { start: 5, end: 10 }),
    () => clearHighlight(HIGHLIGHT_TARGET, { start: 3, end: 8 }),
  ];
};

const resetScenario: Scenario = (stores) => [() => resetAppStores(stores)];

/** Makes COMMIT subject to `shouldFailWrite`; in WAL mode, a full disk usually fails there. */
function addCommitFaults(device: FakeDevice) {
  const { openDatabase } = device.services;
  device.services.openDatabase = async () => {
    const database = await openDatabase();
    return {
      ...database,
      withTransactionAsync: (task) =>
        database.withTransactionAsync(async () => {
          await task();
          if (device.shouldFailWrite()) throw new Error('SQLITE_FULL: COMMIT failed');
        }),
    };
  };
}

/** Plays the first `stepCount` steps of `scenario` on 12 January, from `initialBytes`. */
async function playScenario(
  scenario: Scenario,
  shouldFail: FailureRule = () => false,
  stepCount = Infinity,
) {
  const device = await FakeDevice.create(undefined, '2027-01-12T08:30:00+09:00');
  device.file = await SqliteFile.create(initialBytes.slice());
  device.isFirstLaunchCompleted = true;
  addCommitFaults(device);
  const stores = await relaunchStores(device);

  let statementCount = 0;
  device.shouldFailWrite = () => shouldFail(statementCount++);
  const steps = scenario(stores).slice(0, stepCount);
  for (const step of steps) {
    await step();
    await flushPromises();
  }
  return { ...stores, statementCount, stepCount: steps.length };
}

/** Yields one finished session per write statement, with the failure injected at that statement. */
async function* playWithEachFailure(scenario: Scenario, isPersistent: boolean) {
  const { statementCount } = await playScenario(scenario);
  expect(statementCount).toBeGreaterThan(0);
  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    yield await playScenario(scenario, (index) =>
      isPersistent ? index >= failingIndex : index === failingIndex,
    );
  }
}

describe.each<[string, Scenario]>([
  ['a lesson', createAttemptScenario({ type: 'lesson', pointId: POINTS[1].id })],
  ['a review', createAttemptScenario({ type: 'review', pointId: POINTS[0].id })],
  ['a quest', createAttemptScenario({ type: 'quest', questId: 1 })],
  ['highlighting', highlightScenario],
  ['a reset', resetScenario],
])('%s', (_, scenario) => {
  describe.each([
    ['once', false],
    ['from there on', true],
  ])('with each write statement failing %s', (_mode, isPersistent) => {
    let expected: LaunchedStores;
    const sessions: LaunchedStores[] = [];

    beforeAll(async () => {
      expected = await playScenario(scenario);
      for await (const session of playWithEachFailure(scenario, isPersistent))
        sessions.push(session);
    });

    it('shows the notice', () => {
      for (const { services } of sessions)
        expect(services.showNotice).toHaveBeenCalledWith('writeFailed');
    });

    it('reaches the same in-memory state as without failures', () => {
      for (const session of sessions) expect(getUserState(session)).toEqual(getUserState(expected));
    });

    it('leaves a consistent file', () => {
      for (const { device } of sessions) expectConsistentFile(device.file);
    });

    it('catches up with the session when writing works again', async () => {
      for await (const { device, writeQueue } of playWithEachFailure(scenario, isPersistent)) {
        device.shouldFailWrite = () => false;
        await writeQueue.flushWrites();
        expect(dumpTables(device.file)).toEqual(dumpTables(expected.device.file));
        expect(device.isFirstLaunchCompleted).toBe(expected.device.isFirstLaunchCompleted);
      }
    });
  });

  it('restores its state from a consistent file after a restart at each step', async () => {
    const { stepCount } = await playScenario(scenario);
    for (let playedCount = 0; playedCount <= stepCount; playedCount += 1) {
      const session = await playScenario(scenario, undefined, playedCount);
      expect(getUserState(await relaunchStores(session.device))).toEqual(getUserState(session));
      expectConsistentFile(session.device.file);
    }
  });
});

describe('a restart while writes fail', () => {
  it('restores the highlights of a completed step, never half of a merge', async () => {
    const statesByStep = [];
    for (let playedCount = 0; playedCount <= 3; playedCount += 1) {
      statesByStep.push(
        getUserState(await playScenario(highlightScenario, undefined, playedCount)),
      );
    }
    for await (const { device } of playWithEachFailure(highlightScenario, true)) {
      expect(statesByStep).toContainEqual(getUserState(await relaunchStores(device)));
    }
  });

  it('finds a reset applied whole or not at all, the first-launch flag included', async () => {
    for await (const { device } of playWithEachFailure(resetScenario, true)) {
      const { isFirstLaunch } = getUserState(await relaunchStores(device));
      expect(listNonEmptyTables(device.file)).toHaveLength(isFirstLaunch ? 0 : 7);
    }
  });
});
