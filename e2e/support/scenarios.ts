import type { Locator } from '@playwright/test';

import { loadLesson } from '@/content/course';

import type { AppDriver } from './appDriver';
import { getCharacter, scrollToCharacter, traceCharacters } from './touch';
import { SAMPLES } from '../../dev/sampleProgress';

/** Called once for each screen or state that a scenario reaches. */
export type VisitState = (stateName: string) => Promise<void>;

/** Starts on the first-launch screen and passes through a group of related states. */
type Scenario = (app: AppDriver, visitState: VisitState) => Promise<void>;

async function scrollToCenter(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

const runDayOneScenario: Scenario = async (app, visitState) => {
  await visitState('first-launch');
  await app.tapButton(/^初級/);
  await visitState('home-day-one');
  await app.openTab('復習');
  await visitState('review-day-one');
  await app.openTab('苦手');
  await visitState('weak-empty');
  await app.openTab('記録');
  await visitState('records-day-one');
  await app.setDevState({ isDatabaseUnreadable: true });
  await app.page.reload();
  await app.getButton('もう一度試す').waitFor();
  await visitState('startup-error');
};

const runReadScenario: Scenario = async (app, visitState) => {
  const { page } = app;
  const { usage } = loadLesson('go-sipda');
  await app.loadSample({ ...SAMPLES.threeWeeks, studiedCount: 50 });
  await app.openLesson('go-sipda');
  await visitState('read');
  await page.getByRole('switch', { name: 'マーカー' }).tap();
  const strokeStart = usage.text.indexOf('パッチムがあっても');
  await scrollToCharacter(page, 'usage', 0, 'start');
  await traceCharacters(page, 'usage', strokeStart, strokeStart + 12);
  await visitState('read-highlighter');
  await getCharacter(page, 'usage', strokeStart).tap();
  await visitState('dialog-delete-highlight');
  await app.tapButton('キャンセル');
  await scrollToCharacter(page, 'usage', usage.text.indexOf('間違えやすいポイント'), 'start');
  await visitState('read-pairs');
  await scrollToCenter(app.getPointRow('eullaeyo'));
  await visitState('read-confusable-points');
  await app.getPointRow('eullaeyo').tap();
  await visitState('read-only-view');
  await app.tapButton('戻る');
  await app.tapButton('閉じる');
  await visitState('dialog-leave-lesson');
};

const runPracticeScenario: Scenario = async (app, visitState) => {
  await app.loadSample({ ...SAMPLES.threeWeeks, studiedCount: 50 });
  await app.tapButton(/^つぎへ/);
  await app.tapButton('例文を聞く');
  await app.tapButton(/^例文2を再生/);
  await visitState('listen');
  await app.tapButton('問題を解く');
  await visitState('solve-choice');
  await app.chooseWrong();
  await visitState('solve-choice-wrong');
  await app.tapButton('答えを見る');
  await visitState('solve-revealed');
  await app.tapButton('つぎの問題へ');
  await app.chooseCorrect();
  await visitState('solve-correct');
  await app.tapButton('つぎの問題へ');
  await app.tapOption('入力');
  await app.page.getByRole('textbox').fill('들고 싶었어요');
  await visitState('solve-input');
  await app.tapButton('ハングルを入力するには');
  await visitState('dialog-keyboard-help');
  await app.tapControl(app.page.getByRole('dialog').getByRole('button', { name: '閉じる' }));
  await app.tapButton('答え合わせ');
  await visitState('solve-input-wrong');
  await app.tapButton('もう一度');
  await app.submitText('듣고 싶었어요');
  await app.tapButton('つぎの問題へ');
  await app.tapOption('4択');
  await app.answerQuestions(2);
  await visitState('lesson-result');
  await app.tapButton(/問題3・解き直して正解/);
  await scrollToCenter(app.getButton('音声を再生'));
  await visitState('result-missed-question');
  await app.setDevState({ isAudioFailing: true });
  await app.tapButton('音声を再生');
  await visitState('toast-audio-failed');
};

const runReviewScenario: Scenario = async (app, visitState) => {
  await app.loadSample(SAMPLES.threeWeeks);
  await visitState('home');
  await app.scrollToRow(app.getButton(/^まとめクエスト 1/));
  await visitState('home-quest-row');
  await app.openTab('復習');
  await visitState('review');
  await app.tapButton('順番に復習する');
  await visitState('review-question');
  await app.answerQuestions(5);
  await visitState('review-result-mastered');
  await app.tapButton(/^つぎの復習へ/);
  await app.answerQuestions(5, 1);
  await visitState('review-result');
  await app.loadSample(SAMPLES.levelFinished);
  await visitState('home-level-finished');
  await app.openTab('復習');
  await visitState('review-empty');
  await app.loadSample(SAMPLES.courseFinished);
  await visitState('home-course-finished');
};

const runWeakAndRecordsScenario: Scenario = async (app, visitState) => {
  await app.loadSample({ ...SAMPLES.threeWeeks, trophyCount: 1 });
  await app.openTab('記録');
  await visitState('records');
  await app.openTab('苦手');
  await visitState('weak');
  await app.tapButton('まとめて特訓する');
  await app.answerQuestions(3, 1);
  await app.tapButton('閉じる');
  await visitState('dialog-end-drill');
  await app.tapButton('結果を見る');
  await visitState('drill-result');
};

const runQuestScenario: Scenario = async (app, visitState) => {
  await app.loadSample(SAMPLES.questAhead);
  await app.scrollToRow(app.getButton(/^まとめクエスト 1/));
  await visitState('home-quest-locked');
  await app.tapButton(/^まとめクエスト 1/);
  await visitState('quest-locked');
  await app.tapButton('No.20を学ぶ');
  await app.completeLesson();
  await visitState('quest-prompt');
  await app.tapButton('まとめクエストへ');
  await visitState('quest-intro');
  await app.tapButton('クエストを始める');
  await visitState('quest-question');
  await app.chooseWrong();
  await visitState('quest-question-wrong');
  await app.tapButton('つぎの問題へ');
  await app.answerQuestions(19, 5);
  await visitState('quest-failed');
  await app.tapButton('もう一度挑戦する');
  await app.answerQuestions(20, 2);
  await visitState('quest-cleared');
  await app.loadSample({ firstOrder: 61, studiedCount: 19 });
  await app.tapButton(/^つぎへ/);
  await app.completeLesson();
  await visitState('quest-prompt-locked');
};

const runSettingsScenario: Scenario = async (app, visitState) => {
  await app.loadSample(SAMPLES.threeWeeks);
  await app.openTab('設定');
  await app.tapOption('朝の庭');
  await app.page.getByRole('switch').tap();
  await app.tapButton('1回目の間隔を長くする');
  await app.tapButton('1回目の間隔を長くする');
  await app.tapButton('2回目の間隔を短くする');
  await visitState('settings-invalid-intervals');
  await app.setDevState({ isPermissionDenied: true });
  await scrollToCenter(app.getButton('端末の設定を開く'));
  await visitState('settings-reminder-denied');
  await scrollToCenter(app.getButton('すべての記録をリセット'));
  await visitState('settings-end');
  await app.tapButton('すべての記録をリセット');
  await visitState('dialog-reset');
  await app.tapButton('キャンセル');
  await app.tapButton('まめ韓について');
  await visitState('about');
  await app.tapButton('戻る');
  await app.setDevState({ isWriteFailing: true });
  await app.tapOption('入力');
  await visitState('toast-write-failed');
};

/** Together the scenarios reach every screen and state. Screenshots and the layout audit share them. */
export const SCENARIOS = {
  'day one': runDayOneScenario,
  read: runReadScenario,
  practice: runPracticeScenario,
  review: runReviewScenario,
  'weak and records': runWeakAndRecordsScenario,
  quest: runQuestScenario,
  settings: runSettingsScenario,
};
