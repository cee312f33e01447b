import { fork } from 'node:child_process';

// The far side is testkit's worldHost. Every method there becomes async here.
const waiting = new Map();
let host;
let calls = 0;

function startHost() {
  const child = fork(require.resolve('@remote-alarm/testkit/host'), {
    execArgv: ['--import', 'tsx'],
  });
  child.on('message', ({ error, id, value }) => {
    const { reject, resolve } = waiting.get(id);
    waiting.delete(id);
    return error ? reject(new Error(error)) : resolve(revive(value));
  });
  child.on('exit', (code) =>
    waiting.forEach(({ reject }) =>
      reject(new Error(`The world's process exited with ${code}`)),
    ),
  );
  return child;
}

function send(handle, path, args) {
  host ??= startHost();
  const id = (calls += 1);
  const sent = args.map((arg) =>
    typeof arg === 'function' ? { handle: arg.handle } : arg,
  );
  host.send({ args: sent, handle, id, path });
  return new Promise((resolve, reject) => waiting.set(id, { reject, resolve }));
}

function remote(handle, fields, path = []) {
  return new Proxy(() => undefined, {
    apply: (_target, _this, args) => send(handle, path, args),
    get: (_target, key) =>
      key === 'then' || typeof key === 'symbol'
        ? undefined
        : ({ ...fields, handle }[key] ?? remote(handle, {}, [...path, key])),
  });
}

function revive(value) {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return Array.from(value, revive);
  }
  return 'handle' in value
    ? remote(value.handle, value.fields)
    : Object.fromEntries(
        Object.entries(value).map(([key, field]) => [key, revive(field)]),
      );
}

export const startRemoteWorld = (...options) =>
  send(0, ['startWorld'], options);

afterAll(() => host?.disconnect());
