import type { Locator, Page } from '@playwright/test';

import { getPoint } from '@/content/course';
import { isQuestQuestion, type RunnerQuestion } from '@/stores/attemptPlan';

import type { DevState } from '../../dev/devState';
import type { Sample } from '../../dev/sampleProgress';
import { findQuestionByTestId, listDistractors } from '../../test/support/courseQuestions';

const LIST_UPDATE_MS = 80;
const LEVEL_NAMES = { beginner: '初級', intermediate: '中級', advanced: '上級' };

/** Operates the dev entry as a learner would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tab', { name });
  }

  getPointRow(pointId: string): Locator {
    return this.getButton(new RegExp(`^No\\.${getPoint(pointId).order} `));
  }

  async waitUntilInteractive(): Promise<void> {
    await this.page.getByTestId('double-tap-guard').first().waitFor({ state: 'detached' });
  }

  /** Waits out the double-tap guard first; Playwright would scroll the page while retrying. */
  async tapControl(control: Locator): Promise<void> {
    await this.waitUntilInteractive();
    await control.tap();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.tapControl(this.getButton(name));
  }

  async tapOption(name: string | RegExp): Promise<void> {
    await this.tapControl(this.page.getByRole('radio', { name }));
  }

  async openTab(name: string): Promise<void> {
    await this.getTab(name).tap();
  }

  async setDevState(changes: Partial<DevState>): Promise<void> {
    await this.page.evaluate((state) => devApi.setState(state), changes);
  }

  async launchFresh(): Promise<void> {
    await this.page.goto('/');
    await this.getButton(/^初級/).waitFor();
  }

  /** Replaces the stored data with `sample` and restarts on Home. */
  async loadSample(sample: Sample): Promise<void> {
    await this.page.evaluate((data) => devApi.writeSample(data), sample);
    await this.restart();
  }

  async launchWithSample(sample: Sample): Promise<void> {
    await this.launchFresh();
    await this.loadSample(sample);
  }

  /** Writes are not awaited by any screen, so a restart straight after one could lose it. */
  async waitForWrites(): Promise<void> {
    await this.page.waitForFunction(() => devApi.isDatabaseIdle());
  }

  async restart(): Promise<void> {
    await this.page.goto('/');
    await this.getTab('ホーム').waitFor();
  }

  /** Scrolls Home down until the virtualized list has mounted `row`, and centers it. */
  async scrollToRow(row: Locator): Promise<void> {
    const list = this.page.getByTestId('tab-list').first();
    let isCentered = false;
    // The list can recycle a row between any two steps, so a centered row is looked up once more.
    while (!isCentered || (await row.count()) === 0) {
      isCentered = await row.evaluateAll(([element]) => {
        element?.scrollIntoView({ block: 'center' });
        return element !== undefined;
      });
      if (!isCentered)
        await list.evaluate((element) => element.scrollBy(0, element.clientHeight / 2));
      await this.page.waitForTimeout(LIST_UPDATE_MS);
    }
  }

  /** Switches Home to the point's level if necessary and scrolls to its row. */
  async revealPointRow(pointId: string): Promise<Locator> {
    const row = this.getPointRow(pointId);
    if ((await row.count()) === 0) await this.tapOption(LEVEL_NAMES[getPoint(pointId).level]);
    await this.scrollToRow(row);
    return row;
  }

  /** Opens a lesson from Home and waits until its last block has mounted. */
  async openLesson(pointId: string): Promise<void> {
    await (await this.revealPointRow(pointId)).tap();
    await this.waitForArticle();
  }

  async waitForArticle(): Promise<void> {
    await this.page.getByTestId('lesson-article-complete').waitFor();
    await this.waitUntilInteractive();
  }

  async leaveAttempt(): Promise<void> {
    await this.tapButton('閉じる');
    await this.tapButton('やめる');
  }

  async goToSolve(): Promise<void> {
    await this.tapButton('例文を聞く');
    await this.tapButton('問題を解く');
  }

  async getQuestion(): Promise<RunnerQuestion> {
    const testId = await this.page.getByTestId(/^question-/).getAttribute('data-testid');
    return findQuestionByTestId(testId ?? '');
  }

  async chooseCorrect(): Promise<void> {
    await this.tapButton((await this.getQuestion()).answer);
  }

  async chooseWrong(): Promise<void> {
    await this.tapButton(listDistractors(await this.getQuestion())[0] ?? '');
  }

  async submitText(text: string): Promise<void> {
    await this.page.getByRole('textbox').fill(text);
    await this.tapButton('答え合わせ');
  }

  /** Answers `questionCount` questions, the first `wrongCount` of them wrongly. */
  async answerQuestions(questionCount: number, wrongCount = 0): Promise<void> {
    for (let index = 0; index < questionCount; index += 1) {
      const question = await this.getQuestion();
      await (index < wrongCount ? this.chooseWrong() : this.chooseCorrect());
      if (index < wrongCount && !isQuestQuestion(question)) await this.tapButton('答えを見る');
      await this.tapButton(/^(つぎの問題へ|結果を見る)$/);
    }
  }

  async completeLesson(wrongCount = 0): Promise<void> {
    await this.goToSolve();
    await this.answerQuestions(5, wrongCount);
  }
}
