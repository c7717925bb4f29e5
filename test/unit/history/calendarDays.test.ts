/**
 * @jest-environment <rootDir>/test/unit/history/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { groupHistoryByDay } from 'src/domain/history/groupHistoryByDay';
import { launchHistory } from 'test/unit/history/launchHistory';

// In 2027, New York's clocks go forward at 02:00 on 14 March and back at 02:00 on 7 November.

async function launchWithVisits(times: string[], getPath = (index: number) => `${index}`) {
  const app = await launchHistory();
  times.forEach((time, index) => {
    app.clock.time = Date.parse(time);
    app.visitUrl(`https://example.com/${getPath(index)}`);
  });
  return app;
}

async function getRows(times: string[]) {
  const app = await launchWithVisits(times);
  return groupHistoryByDay(app.getState().entries).map(item =>
    item.type === 'day' ? item.dayStartTime : 'entry',
  );
}

test('starts a new day at local midnight', async () => {
  expect(await getRows(['2027-01-09T23:59:59.999-05:00', '2027-01-10T00:00-05:00'])).toEqual([
    Date.parse('2027-01-10T00:00-05:00'),
    'entry',
    Date.parse('2027-01-09T00:00-05:00'),
    'entry',
  ]);
});

test('groups a 23-hour day apart from its neighbours', async () => {
  const times = [
    '2027-03-13T23:30-05:00',
    '2027-03-14T00:10-05:00',
    '2027-03-14T23:50-04:00',
    '2027-03-15T00:10-04:00',
  ];

  expect(await getRows(times)).toEqual([
    Date.parse('2027-03-15T00:00-04:00'),
    'entry',
    Date.parse('2027-03-14T00:00-05:00'),
    'entry',
    'entry',
    Date.parse('2027-03-13T00:00-05:00'),
    'entry',
  ]);
});

test('groups a 25-hour day as one day', async () => {
  expect(await getRows(['2027-11-07T00:10-04:00', '2027-11-07T23:50-05:00'])).toEqual([
    Date.parse('2027-11-07T00:00-04:00'),
    'entry',
    'entry',
  ]);
});

test('marks the first and last entry of each day', async () => {
  const app = await launchWithVisits([
    '2027-01-09T12:00-05:00',
    '2027-01-10T12:00-05:00',
    '2027-01-10T22:00-05:00',
  ]);

  expect(
    groupHistoryByDay(app.getState().entries).filter(item => item.type === 'entry'),
  ).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});

test.each([
  ['20 minutes across midnight', '2027-01-09T23:50-05:00', '2027-01-10T00:10-05:00', 1],
  ['20 minutes across the skipped hour', '2027-03-14T01:50-05:00', '2027-03-14T03:10-04:00', 1],
  ['70 minutes in the repeated hour', '2027-11-07T01:10-04:00', '2027-11-07T01:20-05:00', 2],
])('applies the 30-minute rule to %s', async (_description, firstTime, secondTime, rowCount) => {
  const app = await launchWithVisits([firstTime, secondTime], () => 'page');

  expect(app.getUrls()).toHaveLength(rowCount);
});

test.each([
  ['today', '2027-03-13T23:59-05:00', '2027-03-14T00:00-05:00', '2027-03-14T23:30-04:00'],
  ['today', '2027-11-06T23:59-04:00', '2027-11-07T00:00-04:00', '2027-11-07T23:30-05:00'],
  ['lastHour', '2027-03-14T01:09-05:00', '2027-03-14T01:10-05:00', '2027-03-14T03:10-04:00'],
  ['lastHour', '2027-11-07T01:29-04:00', '2027-11-07T01:30-04:00', '2027-11-07T01:30-05:00'],
] as const)('clearing %s keeps %s and removes %s at %s', async (range, ...times) => {
  const app = await launchWithVisits(times);

  await app.getState().clearHistory(range);

  expect(app.getUrls()).toEqual(['https://example.com/0']);
});

test('keeps history for 90 full days across a daylight-saving change', async () => {
  const app = await launchWithVisits(['2027-01-10T11:59-05:00', '2027-01-10T12:00-05:00']);
  app.clock.time = Date.parse('2027-04-10T13:00-04:00');

  const relaunchedApp = await launchHistory(app.services);

  expect(relaunchedApp.getUrls()).toEqual(['https://example.com/1']);
});
