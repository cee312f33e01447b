/** Runs tasks one at a time, in order. A task must not ask for another turn. */
export type Exclusively = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

export function oneAtATime(): Exclusively {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
