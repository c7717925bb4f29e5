import type { Locator, Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

const LONG_PRESS_DURATION_MS = 700;
const SWIPE_STEP_COUNT = 4;
/** A finger lifted while moving starts a fling, and Chromium drops the tap that follows one. */
const SWIPE_REST_DURATION_MS = 150;

interface Point {
  x: number;
  y: number;
}

/** A locator stands for the centre of its element. */
type Target = Locator | Point;

async function getPoint(target: Target): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  // A trial waits until the element is visible and has stopped moving, and scrolls it into view.
  await target.hover({ trial: true });
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`target=${target} has no bounding box`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** One finger, driven through Chromium's input pipeline as a touchscreen drives it. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let startPoint: Point = { x: 0, y: 0 };

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    ...touchPoints: Point[]
  ) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function press(target: Target) {
    startPoint = await getPoint(target);
    await dispatchTouch('touchStart', startPoint);
  }

  /** The offset is measured from the point of the last `press`. */
  async function moveTo({ x = 0, y = 0 }: Partial<Point>) {
    await dispatchTouch('touchMove', { x: startPoint.x + x, y: startPoint.y + y });
  }

  /** Presses and moves by the offset, and leaves the finger down. */
  async function drag(target: Target, { x = 0, y = 0 }: Partial<Point>) {
    await press(target);
    for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
      await moveTo({ x: (x * step) / SWIPE_STEP_COUNT, y: (y * step) / SWIPE_STEP_COUNT });
    }
  }

  const release = () => dispatchTouch('touchEnd');

  return {
    press,
    moveTo,
    drag,
    release,
    /** Ends the touch as the system does when it takes over a gesture. */
    cancel: () => dispatchTouch('touchCancel'),
    async tap(target: Target) {
      // Both events are queued at once, so that a busy machine cannot turn a tap into a long press.
      await Promise.all([dispatchTouch('touchStart', await getPoint(target)), release()]);
    },
    /** A swipe in one step, queued at once so that it ends before a long press can begin. */
    async flick(target: Target, offset: Partial<Point>) {
      startPoint = await getPoint(target);
      await Promise.all([dispatchTouch('touchStart', startPoint), moveTo(offset), release()]);
    },
    async longPress(target: Target, durationMs = LONG_PRESS_DURATION_MS) {
      await press(target);
      await setTimeout(durationMs);
      await release();
    },
    async swipe(target: Target, offset: Partial<Point>) {
      await drag(target, offset);
      await setTimeout(SWIPE_REST_DURATION_MS);
      await release();
    },
  };
}

export type Touchscreen = Awaited<ReturnType<typeof createTouchscreen>>;
