import dayjs from 'dayjs';

const MINUTE_MS = 60_000;

/** "Today", "Yesterday", or the date, with its year when that is not the current one. */
export function formatDay(time: number, currentTime: number): string {
  const day = dayjs(time);
  const today = dayjs(currentTime);
  if (day.isSame(today, 'day')) {
    return 'Today';
  }
  if (day.isSame(today.subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return day.format(day.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatTime(time: number): string {
  return dayjs(time).format('HH:mm');
}

/** For use inside a sentence: "just now", "today, 08:02" or "4 Jan, 08:02". */
export function formatDateTime(time: number, currentTime: number): string {
  if (Math.abs(currentTime - time) < MINUTE_MS) {
    return 'just now';
  }
  const day = formatDay(time, currentTime);
  return `${/^\d/.test(day) ? day : day.toLowerCase()}, ${formatTime(time)}`;
}
