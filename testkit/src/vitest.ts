import { onTestFinished } from 'vitest';

import { startWorld } from './world';

/** A world that stops when the current test ends. */
export async function testWorld(...options: Parameters<typeof startWorld>) {
  const world = await startWorld(...options);
  onTestFinished(() => world.stop());
  return world;
}
