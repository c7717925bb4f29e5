import { formatDateTime, formatDay } from 'src/domain/formatDate';

const getTime = (isoLocalTime: string) => new Date(isoLocalTime).getTime();
const CURRENT_TIME = getTime('2027-01-10T00:05');

test.each([
  ['2027-01-10T00:00', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-04T12:00', '4 Jan'],
  ['2026-12-28T12:00', '28 Dec 2026'],
])('names the calendar day of %s', (time, day) => {
  expect(formatDay(getTime(time), CURRENT_TIME)).toBe(day);
});

test.each([
  ['2027-01-10T00:04:30', 'just now'],
  ['2027-01-09T08:02', 'yesterday, 08:02'],
  ['2027-01-04T08:02', '4 Jan, 08:02'],
])('formats %s for use in a sentence', (time, text) => {
  expect(formatDateTime(getTime(time), CURRENT_TIME)).toBe(text);
});
