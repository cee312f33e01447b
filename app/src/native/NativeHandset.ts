import type { TurboModule } from 'react-native';

import { TurboModuleRegistry } from 'react-native';

/** Written in android/ and ios/. React Native's codegen finds this file by its name. */
export interface Spec extends TurboModule {
  /** True when the build has a Bugsnag key, so that the native reporter is running. */
  crashReportsStarted(): boolean;
  /** Counts through sleep, and no change of the date moves it. */
  millisSinceBoot(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Handset');
