import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

/** Resolves to the first truthy value that `getValue` returns. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy value within TIMEOUT_MS=${TIMEOUT_MS}: ${getValue}`);
}
