import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `read` gives something truthy, and returns it. */
export async function until<Value>(
  read: () => Promise<Value> | Value,
  what = read.toString(),
  limitMs = 20_000,
) {
  const deadline = Date.now() + limitMs;
  for (;;) {
    const value = await read();
    if (value) {
      return value;
    }
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${what}`);
    }
    await sleep(5);
  }
}
