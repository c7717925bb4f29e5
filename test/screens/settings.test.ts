import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createFakeCloud } from 'test/fakes/createFakeCloud';
import { FIXED_RULES_RESPONSE } from 'test/fakes/createFakeRulesApi';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { launchApp } from 'test/screens/support/launchApp';
import { getButton, getVisibleUrl } from 'test/screens/support/queries';
import { SHOP_URL } from 'test/screens/support/samplePages';
import {
  chooseMenuItem,
  pressButton,
  pressControl,
  visitAddress,
} from 'test/screens/support/userActions';

async function openSettings(services = createFakeServices()) {
  const app = await launchApp({ services });
  await chooseMenuItem('Settings');
  return app;
}

test('searches use the chosen engine', async () => {
  await openSettings();
  await pressButton('Search engine');
  await pressControl('radio', 'Bing');
  await pressButton('Done');

  await visitAddress('ferry times');

  expect(getVisibleUrl()).toBe('https://www.bing.com/search?q=ferry+times');
});

test('the left hand mirrors the bar, except the halves of the tab button', async () => {
  function getRowDirection(label: string) {
    let element = getButton(label).parent;
    while (!StyleSheet.flatten(element.props.style)?.flexDirection) {
      element = element.parent;
    }
    return StyleSheet.flatten(element.props.style).flexDirection;
  }
  await openSettings();

  await pressControl('radio', 'Left');
  await pressButton('Done');

  const directions = ['Close tab', 'Magic button', 'Star', 'Previous tab'].map(getRowDirection);
  expect(directions).toEqual(['row-reverse', 'row-reverse', 'row-reverse', 'row']);
});

test.each([
  ['Gesture guide', 'The other buttons'],
  ['About privacy', 'We collect nothing'],
])('%s opens its screen', async (rowName, heading) => {
  await openSettings();

  await pressButton(rowName);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test.each([
  ['Clear', 1],
  ['Cancel', 0],
])('Clear website data asks first, and %s clears %i times', async (buttonName, expectedCount) => {
  const app = await openSettings();
  await pressButton('Clear website data');

  await pressButton(buttonName);

  expect(app.pageEngine.getCalls('clearWebsiteData')).toHaveLength(expectedCount);
  expect(screen.queryAllByText('Website data cleared')).toHaveLength(expectedCount);
});

describe('ad blocking', () => {
  test('the switch detaches the rule lists', async () => {
    const app = await openSettings();
    expect(app.contentBlocker.activeIdentifiers).not.toEqual([]);

    await pressControl('switch', 'Block ads and trackers');

    expect(screen.getByRole('switch', { name: 'Block ads and trackers' })).not.toBeChecked();
    expect(app.contentBlocker.activeIdentifiers).toEqual([]);
  });

  test('says "Rules not yet downloaded" until an update succeeds', async () => {
    const services = createFakeServices();
    services.rulesApi.response = new Error('network is offline');
    await openSettings(services);
    expect(screen.getByText('Rules not yet downloaded')).toBeOnTheScreen();
    services.rulesApi.response = FIXED_RULES_RESPONSE;

    await pressButton('Update now');

    expect(screen.getByText(`Rules ${FIXED_RULES_RESPONSE.version}`)).toBeOnTheScreen();
    expect(screen.getByText('Updated just now')).toBeOnTheScreen();
  });

  test('the credit opens the licence of the lists', async () => {
    const services = createFakeServices();
    const licenceUrl = 'https://lists.example/licence';
    const attribution = [{ authors: 'The list authors', licenceUrl, isConverted: true }];
    services.rulesApi.response = { ...FIXED_RULES_RESPONSE, attribution };
    await openSettings(services);

    await pressButton('The list authors');

    expect(getVisibleUrl()).toBe(licenceUrl);
  });
});

describe('iCloud sync', () => {
  const getSyncSwitch = () => screen.getByRole('switch', { name: 'iCloud sync' });

  async function turnSyncOn(condition = 'ok') {
    const app = await launchApp();
    await visitAddress(SHOP_URL);
    await chooseMenuItem('Settings');
    app.syncStore.condition = condition;
    await pressControl('switch', 'iCloud sync');
    return app;
  }

  test('is off at first, and never calls iCloud', async () => {
    const app = await openSettings();

    expect(getSyncSwitch()).toHaveTextContent(/Off\. Turn on/);
    expect(app.syncStore.callCount).toBe(0);
  });

  test.each([
    ['unavailable', /Not signed in/],
    ['full', /iCloud is full/],
    ['offline', /Can’t reach iCloud/],
    ['failing', /Couldn’t sync/],
  ])('reports condition=%s until Try again succeeds', async (condition, expectedText) => {
    const app = await turnSyncOn(condition);
    expect(getSyncSwitch()).toHaveTextContent(expectedText);
    app.syncStore.condition = 'ok';

    await pressButton('Try again');

    expect(getSyncSwitch()).toHaveTextContent(/Up to date · /);
  });

  test('says "Syncing…" while iCloud has not answered', async () => {
    const app = await openSettings();
    jest.spyOn(app.syncStore, 'getStatus').mockReturnValue(new Promise(jest.fn()));

    await pressControl('switch', 'iCloud sync');

    expect(getSyncSwitch()).toHaveTextContent(/Syncing…/);
  });

  test('turns off on the next foreground after an account change', async () => {
    const app = await turnSyncOn();
    await app.setAppState('background');
    app.syncStore.cloud = createFakeCloud('account-2');

    await app.setAppState('active');

    expect(getSyncSwitch()).not.toBeChecked();
    expect(getSyncSwitch()).toHaveTextContent(/your iCloud account changed/);
  });

  test('Delete iCloud data empties the cloud and turns sync off', async () => {
    const app = await turnSyncOn();
    await pressButton('Delete iCloud data');
    expect(app.syncStore.cloud.recordsById.size).toBeGreaterThan(0);

    await pressButton('Delete');

    expect(app.syncStore.cloud.recordsById.size).toBe(0);
    expect(getSyncSwitch()).not.toBeChecked();
  });

  test('a failed deletion can be repeated without turning sync on', async () => {
    const app = await turnSyncOn();
    app.syncStore.condition = 'offline';
    await pressButton('Delete iCloud data');
    await pressButton('Delete');
    expect(screen.getByText(/^Couldn’t delete your iCloud data/)).toBeOnTheScreen();
    app.syncStore.condition = 'ok';

    await pressButton('Delete iCloud data');
    await pressButton('Delete');

    expect(app.syncStore.cloud.recordsById.size).toBe(0);
  });
});
