import type { Page } from '@playwright/test';

const CONTROL_SELECTOR =
  '[role=button], [role=radio], [role=tab], [role=switch], [role=checkbox], [role=slider], input';

/** Returns the visible text that extends past the window or past an ancestor that clips it. */
export function listClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 1.5;
    // A trailing space, or the blank half of a leading parenthesis, may hang outside its box.
    const HANGING_WIDTH = 10;
    const clippedTexts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const range = document.createRange();
      range.selectNodeContents(node);
      const text = range.getBoundingClientRect();
      if (text.width === 0 || node.textContent.trim() === '') continue;
      const allowance = node.textContent.includes(' ') ? HANGING_WIDTH : TOLERANCE;

      let isScrollable = false;
      for (let parent = node.parentElement; parent; parent = parent.parentElement) {
        const { overflowY, webkitLineClamp, display } = getComputedStyle(parent);
        if (display === 'contents' || display === 'inline') continue;
        const box = parent.getBoundingClientRect();
        isScrollable ||= overflowY === 'auto' || webkitLineClamp !== 'none';
        const exceedsWidth =
          text.left < box.left - HANGING_WIDTH || text.right > box.right + allowance;
        const exceedsHeight =
          overflowY === 'hidden' && !isScrollable && text.bottom > box.bottom + TOLERANCE;
        if (exceedsWidth || exceedsHeight) {
          clippedTexts.push(node.textContent);
          break;
        }
      }
    }
    return clippedTexts;
  });
}

/** Returns the visible controls that lack a label or are smaller than 44 × 44. */
export function listInadequateControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .filter(
        (control) => !control.ariaLabel || Math.min(control.offsetWidth, control.offsetHeight) < 44,
      )
      .map((control) => `${control.ariaLabel} ${control.offsetWidth}×${control.offsetHeight}`),
  );
}

/** Returns the Korean words of the lesson text whose characters are not all on one line. */
export function listSplitKoreanWords(page: Page): Promise<string[]> {
  return page.getByTestId(/-run-/).evaluateAll((runs) =>
    runs.flatMap((run) => {
      const characters = [...run.querySelectorAll('[data-testid*=-character-]')];
      const getTop = (index: number) => Math.round(characters[index].getBoundingClientRect().top);
      return [...run.textContent.matchAll(/[가-힣]{2,}/g)]
        .filter((word) => getTop(word.index) !== getTop(word.index + word[0].length - 1))
        .map((word) => word[0]);
    }),
  );
}

/** Returns the lesson text in which a line starts with closing punctuation. */
export function listKinsokuViolations(page: Page): Promise<string[]> {
  return page.getByTestId(/-run-/).evaluateAll((runs) =>
    runs
      .filter((run) => {
        const characters = [...run.querySelectorAll('[data-testid*=-character-]')];
        const getLeft = (index: number) => characters[index].getBoundingClientRect().left;
        const marks = [...run.textContent.matchAll(/(?<=.)[、。）」？！]/g)];
        return marks.some(({ index }) => getLeft(index) <= getLeft(index - 1));
      })
      .map((run) => run.textContent),
  );
}
