import fc from 'fast-check';

/** Seeded choices. The seed fixes what is tried and in which order, though not how it interleaves. */
export function dice(seed: number) {
  let batch: number[] = [];
  let batches = 0;
  const below = (limit: number) => {
    if (batch.length === 0) {
      batches += 1;
      batch = fc.sample(fc.noBias(fc.nat()), {
        numRuns: 1000,
        seed: seed * 1000 + batches,
      });
    }
    return batch.pop() % limit;
  };
  return {
    between: (min: number, max: number) => min + below(max - min + 1),
    oneIn: (times: number) => below(times) === 0,
    pick: <Choice>(choices: readonly Choice[]) =>
      choices[below(choices.length)],
  };
}

export type Dice = ReturnType<typeof dice>;
