import { runSimulation } from 'test/unit/sync/simulation/runSimulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 300);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const TIMEOUT_PER_SEED_MS = 1000;

// Record ids break ties, so a seed repeats only when its ids do.
let mockIdCount = 0;
jest.mock('uuid', () => ({ v4: () => `id-${(mockIdCount += 1)}` }));
// Slicing depends on the machine's speed, and would make the order of concurrent syncs vary.
jest.mock('src/store/forEachInSlices', () => ({
  yieldToEventLoop: async () => undefined,
  async forEachInSlices<Item>(items: Iterable<Item>, processItem: (item: Item) => void) {
    for (const item of items) {
      processItem(item);
    }
  },
}));

test(
  `three devices converge, lose no edit and restore no deletion in ${SEED_COUNT} seeds`,
  async () => {
    const violations: string[] = [];
    const counts = { writes: 0, purges: 0, staleEdit: 0, lostZone: 0, lostAcknowledgement: 0 };

    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
      mockIdCount = 0;
      const result = await runSimulation(seed);
      violations.push(...result.violations.map(violation => `seed=${seed} ${violation}`));
      counts.writes += result.writeCount;
      counts.purges += result.purgeCount;
      result.exemptions.forEach(exemption => (counts[exemption] += 1));
    }

    if (process.env.SYNC_SEED_COUNT) {
      console.log(counts);
    }
    expect(violations).toEqual([]);
  },
  30_000 + SEED_COUNT * TIMEOUT_PER_SEED_MS,
);
