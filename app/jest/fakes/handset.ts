let slept = 0;

export const handset = {
  hasBugsnagKey: false,
  /** The time awake since boot. It stands still unless a test replaces this. */
  now: () => 0,
  reset() {
    slept = 0;
    handset.hasBugsnagKey = false;
    handset.now = () => 0;
  },
  sleep(ms: number) {
    slept += ms;
  },
};

export default {
  crashReportsStarted: () => handset.hasBugsnagKey,
  millisSinceBoot: () => handset.now() + slept,
};
