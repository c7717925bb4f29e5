import { screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  LARGEST_TEXT_SCALE,
  launchApp,
  relaunchApp,
  runAndFlush,
} from 'test/screens/support/launchApp';
import { getButton, getVisibleUrl, queryButton } from 'test/screens/support/queries';
import { MAPS_URL, NEWS_URL, PENDING_URL, SHOP_URL } from 'test/screens/support/samplePages';
import {
  enterText,
  longPressBarButton,
  openTabs,
  performAccessibilityAction,
  performAccessibilityTap,
  pressBarButton,
  pressButton,
  submitField,
  SWIPE_ENDS,
  SWIPE_START,
  swipeMagicButton,
  visitAddress,
} from 'test/screens/support/userActions';

const INPUT_METHODS = [
  {
    method: 'touch',
    press: pressBarButton,
    longPress: (label: string) => longPressBarButton(label),
    swipe: swipeMagicButton,
  },
  {
    method: 'accessibility action',
    press: performAccessibilityTap,
    longPress: performAccessibilityAction,
    swipe: (_direction: string, actionLabel: string) =>
      performAccessibilityAction('Magic button', actionLabel),
  },
];

describe.each(INPUT_METHODS)('by $method', ({ press, longPress, swipe }) => {
  test('the magic button toggles the zoom', async () => {
    const app = await launchApp();
    await visitAddress(NEWS_URL);

    await press('Magic button');
    await press('Magic button');

    const zoomLevels = app.pageEngine.getCalls('setZoomLevel').map(([, level]) => level);
    expect(zoomLevels).toEqual(['normal', 'fit']);
  });

  test('the magic button opens the Magic Menu with a haptic', async () => {
    const app = await launchApp();

    await longPress('Magic button', 'Magic Menu');

    expect(screen.getByRole('switch', { name: 'Private mode' })).not.toBeChecked();
    expect(app.callLog.hapticStrengths).toEqual(['medium']);
  });

  test('the magic button reloads the page', async () => {
    const app = await launchApp();
    await visitAddress(NEWS_URL);

    await swipe('up', 'Reload');

    expect(app.requestedUrls).toEqual([NEWS_URL, NEWS_URL]);
  });

  test('the magic button focuses the address field on a blank tab', async () => {
    await launchApp();

    await swipe('left', 'Address and find');

    expect(screen.getByLabelText('Address')).toHaveProp('autoFocus', true);
  });

  test('the magic button hides and restores the bar', async () => {
    await launchApp();

    await swipe('down', 'Hide bar');
    expect(queryButton('Close tab')).toBeNull();
    await swipe('up', 'Show bar');
    expect(getButton('Close tab')).toBeVisible();
  });

  test('Tabs opens a new tab, and Close closes and reopens it', async () => {
    await launchApp();

    await longPress('Tabs', 'New tab');
    await press('Close tab');
    expect(getButton('Tabs')).toHaveAccessibilityValue({ text: '1 tab' });
    await longPress('Close tab', 'Reopen closed tab');
    expect(getButton('Tabs')).toHaveAccessibilityValue({ text: '2 tabs' });
  });

  test('Back plays a light haptic at either end of the history', async () => {
    const app = await launchApp();
    await visitAddress(NEWS_URL);

    await press('Back');
    await longPress('Back', 'Forward');

    expect(app.callLog.hapticStrengths).toEqual(['light', 'light']);
    expect(app.requestedUrls).toEqual([NEWS_URL]);
  });

  test('the tab button wraps at both ends', async () => {
    await launchApp();
    await openTabs(NEWS_URL, SHOP_URL, MAPS_URL);

    await press('Next tab');
    expect(getVisibleUrl()).toBe(NEWS_URL);
    await press('Previous tab');
    expect(getVisibleUrl()).toBe(MAPS_URL);
  });

  test('the right half of the tab button scrolls to the top', async () => {
    const app = await launchApp();
    await visitAddress(NEWS_URL);

    await longPress('Next tab', 'Scroll to top');

    expect(app.pageEngine.getCalls('scrollToOffset')).toEqual([[app.getActiveTabId(), 0, true]]);
  });

  test('the star saves to both lists', async () => {
    const app = await launchApp();
    await visitAddress(SHOP_URL);

    await press('Star');
    await longPress('Star', 'Add to Read Later');

    expect(app.getAnnouncements()).toEqual(['Added to favourites', 'Added to Read Later']);
  });
});

test('a long press on the left half of the tab button does nothing', async () => {
  const app = await launchApp();
  await openTabs(NEWS_URL, SHOP_URL);
  app.callLog.hapticStrengths.length = 0;

  await longPressBarButton('Previous tab');

  expect(getVisibleUrl()).toBe(SHOP_URL);
  expect(app.pageEngine.getCalls('scrollToOffset')).toEqual([]);
  expect(app.callLog.hapticStrengths).toEqual([]);
});

describe('a drag past the swipe threshold', () => {
  async function startDownwardDrag() {
    await launchApp();
    await pressButton('Dismiss gesture guide');
    const drag = createGestureController('Magic button-swipe');
    await runAndFlush(() => {
      drag.begin(SWIPE_START);
      drag.activate(SWIPE_ENDS.down);
    });
    return drag;
  }

  test('names its action before the release', async () => {
    await startDownwardDrag();

    expect(screen.getByText('Hide bar')).toBeOnTheScreen();
    expect(getButton('Close tab')).toBeVisible();
  });

  test('does nothing after it moves back', async () => {
    const drag = await startDownwardDrag();

    await runAndFlush(() => drag.update(SWIPE_START));
    expect(screen.queryByText('Hide bar')).toBeNull();
    await runAndFlush(() => drag.end(SWIPE_START));
    expect(getButton('Close tab')).toBeVisible();
  });

  test('does nothing when the system cancels it', async () => {
    const drag = await startDownwardDrag();

    await runAndFlush(() => drag.cancel(SWIPE_ENDS.down));

    expect(screen.queryByText('Hide bar')).toBeNull();
    expect(getButton('Close tab')).toBeVisible();
  });
});

test('a swipe up on the small magic button does not reload', async () => {
  const app = await launchApp();
  await visitAddress(NEWS_URL);
  await swipeMagicButton('down');

  await swipeMagicButton('up');

  expect(app.requestedUrls).toEqual([NEWS_URL]);
});

test('the bar stays hidden through a page load and a relaunch', async () => {
  const app = await launchApp();
  await swipeMagicButton('down');
  await swipeMagicButton('right');
  await enterText('Address', NEWS_URL);
  await submitField('Address');

  await relaunchApp(app);

  expect(getVisibleUrl()).toBe(NEWS_URL);
  expect(queryButton('Close tab')).toBeNull();
});

test.each([
  { textScale: 1, captionCount: 1, hint: 'Hold: Reopen closed tab.' },
  { textScale: LARGEST_TEXT_SCALE, captionCount: 0, hint: 'Close. Hold: Reopen closed tab.' },
])('at text scale $textScale the hint is "$hint"', async ({ textScale, captionCount, hint }) => {
  await launchApp({ textScale });

  expect(screen.queryAllByText('Close', { includeHiddenElements: true })).toHaveLength(
    captionCount,
  );
  expect(getButton('Close tab')).toHaveProp('accessibilityHint', hint);
});

test('the star is disabled on a blank tab', async () => {
  const app = await launchApp();

  await performAccessibilityTap('Star');

  expect(getButton('Star')).toBeDisabled();
  expect(app.getAnnouncements()).toEqual([]);
});

test('Stop ends a load and removes the progress line', async () => {
  await launchApp();
  await visitAddress(PENDING_URL);
  expect(screen.getByLabelText('Loading page')).toBeOnTheScreen();

  await pressButton('Stop');

  expect(screen.queryByLabelText('Loading page')).toBeNull();
  expect(queryButton('Stop')).toBeNull();
});
