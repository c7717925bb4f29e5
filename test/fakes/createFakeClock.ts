import type { Clock } from 'src/services/system';

export interface FakeClock extends Clock {
  time: number;
}

export function createFakeClock(time = new Date(2027, 0, 10, 9, 41).getTime()): FakeClock {
  const clock: FakeClock = { time, getTime: () => clock.time };
  return clock;
}
