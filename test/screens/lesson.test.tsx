import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TAB_ROLE } from '@/components/Touchable';
import { loadLesson } from '@/content/course';

import {
  answerQuestions,
  completeNextLesson,
  getRowName,
  goToSolve,
  launchApp,
  launchReferenceLesson,
  leaveAttempt,
  pressControl,
  selectOption,
  waitForArticle,
} from '../support/screenDriver';

describe('Read', () => {
  it('gives screen readers each paragraph as one element', async () => {
    await launchReferenceLesson();
    const [paragraph] = loadLesson('go-sipda').explanation.text.split('\n');
    expect(screen.getByLabelText(paragraph).props.accessible).toBe(true);
  });

  it('tells screen readers that a × sentence is wrong', async () => {
    await launchReferenceLesson();
    await waitForArticle();
    expect(screen.getByLabelText('間違った例、새 가방이 싶어요.')).toBeOnTheScreen();
  });

  it('opens a confusable point without the highlighter', async () => {
    await launchReferenceLesson();
    await waitForArticle();
    await pressControl(getRowName('eullaeyo'));
    expect(screen.getByText(/^No\.58・/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'マーカー' })).toBeNull();
  });
});

describe('Listen', () => {
  async function launchListen() {
    const device = await launchReferenceLesson();
    await pressControl('例文を聞く');
    return device.services.clipPlayer;
  }

  it('shows the pronounced form in brackets', async () => {
    await launchListen();
    expect(screen.getByLabelText('[한구게 가고시퍼요]')).toBeOnTheScreen();
  });

  it('plays at 0.75 when slow is selected', async () => {
    const clipPlayer = await launchListen();
    await selectOption('ゆっくり');
    await pressControl(/^例文2を再生/);
    expect(clipPlayer.play).toHaveBeenCalledWith('go_sipda_e2', 0.75);
  });

  it('shows a toast when a clip fails', async () => {
    const clipPlayer = await launchListen();
    jest.mocked(clipPlayer.play).mockRejectedValue(new Error('Decoder error'));
    await pressControl(/^例文1を再生/);
    expect(screen.getByText(/音声を再生できませんでした/)).toBeOnTheScreen();
  });

  it('stops the clip on leaving the step', async () => {
    const clipPlayer = await launchListen();
    jest.mocked(clipPlayer.play).mockReturnValue(new Promise(() => {}));
    await pressControl(/^例文1を再生/);
    await pressControl('問題を解く');
    expect(clipPlayer.stop).toHaveBeenCalledTimes(1);
  });

  it('mentions the silent switch on iOS only', async () => {
    await launchListen();
    expect(screen.queryAllByText(/消音モード/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('steps', () => {
  it('cannot skip to a step that was not reached', async () => {
    await launchReferenceLesson();
    expect(screen.getByRole(TAB_ROLE, { name: '解く' })).toBeDisabled();
  });

  it('keeps the answers on a return to Read', async () => {
    await launchReferenceLesson();
    await goToSolve();
    await answerQuestions(2);
    await pressControl('読む', TAB_ROLE);
    await pressControl('解く', TAB_ROLE);
    expect(screen.getByText('問題 3 / 5')).toBeOnTheScreen();
  });

  it('stays in the lesson when leaving is cancelled', async () => {
    await launchReferenceLesson();
    await pressControl('閉じる');
    await pressControl('つづける');
    expect(screen.getByRole('button', { name: '例文を聞く' })).toBeOnTheScreen();
  });

  it('leaves the point unstudied when the lesson is left half done', async () => {
    await launchApp({ studiedCount: 0 });
    await pressControl(/^つぎへ/);
    await goToSolve();
    await answerQuestions(4);
    await leaveAttempt();
    expect(screen.getByRole('button', { name: /^No\.1 .*未学習$/ })).toBeOnTheScreen();
  });

  it('closes without a question when a studied point was only reread', async () => {
    await launchApp({ studiedCount: 1 });
    await pressControl(getRowName('ida'));
    await pressControl('閉じる');
    expect(screen.getByRole('button', { name: /^つぎへ/ })).toBeOnTheScreen();
  });
});

describe('result', () => {
  it('shows the score and the next review date', async () => {
    await launchApp({ studiedCount: 0 });
    await completeNextLesson(1);
    expect(screen.getByLabelText('正解 4 / 5')).toBeOnTheScreen();
    expect(screen.getByText('つぎの復習は明日、1月12日（火）です')).toBeOnTheScreen();
  });

  it('labels a newly scheduled review with its interval', async () => {
    await launchApp({ studiedCount: 0 });
    await completeNextLesson();
    expect(screen.getByText('1日後')).toBeOnTheScreen();
  });

  it('does not label a review that was scheduled earlier with the current interval', async () => {
    await launchApp({ studiedCount: 1 });
    await pressControl(getRowName('ida'));
    await goToSolve();
    await answerQuestions(5);
    expect(screen.getByText('3回目 予定')).toBeOnTheScreen();
  });

  it.each([
    [4, 0],
    [3, 1],
  ])('at a score of %i offers %i weak stars', async (score, starCount) => {
    await launchApp({ studiedCount: 0 });
    await completeNextLesson(5 - score);
    expect(screen.queryAllByRole('checkbox')).toHaveLength(starCount);
  });

  it('opens the explanation of a missed question', async () => {
    await launchApp({ studiedCount: 0 });
    await completeNextLesson(1);
    await pressControl(/問題1・不正解/);
    expect(screen.getByLabelText(loadLesson('ida').questions[0].explanation)).toBeOnTheScreen();
  });

  it('leads to the next point', async () => {
    await launchApp({ studiedCount: 0 });
    await completeNextLesson();
    await pressControl('つぎの文法へ');
    expect(screen.getByText(/^No\.2・/)).toBeOnTheScreen();
  });
});
