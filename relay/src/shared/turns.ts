/** Runs tasks one at a time, in the order given. */
export class Turns {
  waiting = 0;
  #last: Promise<unknown> | undefined;

  take<Result>(task: () => Promise<Result> | Result): Promise<Result> {
    this.waiting += 1;
    const result = (this.#last ?? Promise.resolve()).then(task);
    const leave = () => {
      this.waiting -= 1;
      if (this.waiting === 0) {
        this.#last = undefined;
      }
    };
    this.#last = result.then(leave, leave);
    return result;
  }
}

/** Maps over `items` a slice at a time, so that a long list never floods the store. */
export async function inSlices<Item>(
  items: readonly Item[],
  task: (item: Item) => Promise<unknown>,
) {
  const SLICE = 100;
  for (let start = 0; start < items.length; start += SLICE) {
    await Promise.all(items.slice(start, start + SLICE).map(task));
  }
}
