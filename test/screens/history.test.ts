import { screen } from '@testing-library/react-native';
import { launchApp } from 'test/screens/support/launchApp';
import { getRowTitles, getVisibleUrl } from 'test/screens/support/queries';
import { NEWS_URL, SHOP_URL } from 'test/screens/support/samplePages';
import {
  chooseMenuItem,
  enterText,
  performAccessibilityAction,
  pressButton,
  pressControl,
  visitAddress,
} from 'test/screens/support/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Lists one visit from yesterday and one from now. */
async function openHistory() {
  const app = await launchApp();
  await visitAddress(NEWS_URL);
  app.clock.time += DAY_MS;
  await visitAddress(SHOP_URL);
  await chooseMenuItem('History');
  return app;
}

test('groups visits by day, newest first', async () => {
  await openHistory();

  const texts = screen.getAllByText(/^(Today|Yesterday|Corner shop|Night ferries)$/);

  const expectedTexts = ['Today', 'Corner shop', 'Yesterday', 'Night ferries'];
  expect(texts.map(text => text.props.children)).toEqual(expectedTexts);
});

test('opens a tapped visit', async () => {
  await openHistory();

  await pressButton(/^Night ferries/);

  expect(getVisibleUrl()).toBe(NEWS_URL);
});

test('the search field filters the visits', async () => {
  await openHistory();

  await enterText('Search history', 'FERRIÉS');
  expect(getRowTitles()).toEqual(['Night ferries']);
  await enterText('Search history', 'volcano');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  await pressButton('Clear search');
  expect(getRowTitles()).toHaveLength(2);
});

test('Undo restores a deleted visit', async () => {
  await openHistory();
  await performAccessibilityAction(/^Corner shop/, 'Delete');
  expect(getRowTitles()).toEqual(['Night ferries']);

  await pressButton('Undo');

  expect(getRowTitles()).toEqual(['Corner shop', 'Night ferries']);
});

test.each([
  ['Last hour', 'Clear', ['Night ferries']],
  ['All history', 'Clear', []],
  ['All history', 'Cancel', ['Corner shop', 'Night ferries']],
])('%s and then %s leaves %j', async (range, buttonName, expectedTitles) => {
  await openHistory();
  await pressButton('Clear history');

  await pressControl('radio', range);
  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  expect(getRowTitles()).toEqual(expectedTitles);
});
