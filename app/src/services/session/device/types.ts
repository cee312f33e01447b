/** Runs tasks one at a time, in order. A task must not ask for another turn. */
export type Exclusively = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

export interface ThisDevice {
  /** Guards what is stored against every copy of the app that shares it. */
  createMutex(): Exclusively;
  /** What the list of signed-in devices calls this one. */
  name(): string;
  /** The relay that served the app. Undefined where the user has to name one. */
  ownRelay?: string;
  /** Counts through sleep, which React Native's monotonic clock does on neither platform. */
  uptimeMs(): number;
}
