import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Coordinates } from '@/domain/hitTest';
import type { LessonField } from '@/domain/types';

const MOVE_STEP_COUNT = 8;
/** Far enough sideways to start the highlighter before any vertical movement. */
const LEAD_IN_DISTANCE = 24;

export function getCharacter(page: Page, field: LessonField, offset: number): Locator {
  return page.getByTestId(`${field}-character-${offset}`);
}

export async function getCenter(locator: Locator): Promise<Coordinates> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** One finger, driven through Chromium's real touch input. */
export class TouchPointer {
  private position: Coordinates = { x: 0, y: 0 };

  private constructor(private readonly session: CDPSession) {}

  static async create(page: Page): Promise<TouchPointer> {
    return new TouchPointer(await page.context().newCDPSession(page));
  }

  async press(point: Coordinates): Promise<void> {
    this.position = point;
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
    });
  }

  async moveTo(target: Coordinates, stepCount = MOVE_STEP_COUNT): Promise<void> {
    const { x, y } = this.position;
    for (let step = 1; step <= stepCount; step += 1) {
      const ratio = step / stepCount;
      const point = { x: x + (target.x - x) * ratio, y: y + (target.y - y) * ratio };
      await this.session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [point],
      });
    }
    this.position = target;
  }

  async lift(): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async cancel(): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  }

  /** Presses `from`, starts sideways as a stroke does, and moves to `to` without lifting. */
  async trace(from: Coordinates, to: Coordinates): Promise<void> {
    await this.press(from);
    const direction = from.x < 160 ? 1 : -1;
    await this.moveTo({ x: from.x + direction * LEAD_IN_DISTANCE, y: from.y }, 3);
    await this.moveTo(to);
  }
}

/** Traces from the character at `fromOffset` to the one at `toOffset` and lifts the finger. */
export async function traceCharacters(
  page: Page,
  field: LessonField,
  fromOffset: number,
  toOffset: number,
): Promise<void> {
  const pointer = await TouchPointer.create(page);
  await pointer.trace(
    await getCenter(getCharacter(page, field, fromOffset)),
    await getCenter(getCharacter(page, field, toOffset)),
  );
  await pointer.lift();
}

/** Returns the offsets of the characters that are painted with a background. */
export function listHighlightedOffsets(page: Page, field: LessonField): Promise<number[]> {
  return page
    .getByTestId(new RegExp(`^${field}-character-`))
    .evaluateAll((characters) =>
      characters
        .filter((character) => getComputedStyle(character).backgroundColor !== 'rgba(0, 0, 0, 0)')
        .map((character) => Number(character.dataset.testid?.split('-').at(-1))),
    );
}

export async function scrollToCharacter(
  page: Page,
  field: LessonField,
  offset: number,
  block: ScrollLogicalPosition = 'center',
): Promise<void> {
  await getCharacter(page, field, offset).evaluate(
    (element, position) => element.scrollIntoView({ block: position }),
    block,
  );
}
