// Serves worlds to the app's Jest tests, whose React Native environment cannot run a relay.
// Objects that have methods stay here, and the test gets a numbered handle to each.
import { startWorld } from './world';

type Holder = Record<string, unknown>;

interface Call {
  args: unknown[];
  handle: number;
  id: number;
  path: string[];
}

const held: unknown[] = [{ startWorld }];

const mapValues = (object: object, change: (value: unknown) => unknown) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value)]),
  );

function forTest(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(forTest);
  }
  const isData =
    Object.getPrototypeOf(value) === Object.prototype &&
    Object.values(value).every((field) => typeof field !== 'function');
  if (isData) {
    return mapValues(value, forTest);
  }
  const fields = mapValues(value, (field) =>
    typeof field === 'object' ? undefined : field,
  );
  return { fields, handle: held.push(value) - 1 };
}

const fromTest = (value: unknown) => {
  const handle = (value as Holder | null)?.handle;
  return typeof handle === 'number' ? held[handle] : value;
};

process.on('message', async ({ args, handle, id, path }: Call) => {
  try {
    const owner = path
      .slice(0, -1)
      .reduce((at, key) => at[key] as Holder, held[handle] as Holder);
    const method = owner[String(path.at(-1))] as (
      ...args: unknown[]
    ) => unknown;
    process.send?.({
      id,
      value: forTest(await method.apply(owner, args.map(fromTest))),
    });
  } catch (error) {
    process.send?.({ error: `${path.join('.')}: ${String(error)}`, id });
  }
});
process.on('disconnect', () => process.exit());
