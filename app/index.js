import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from '@/App';
import { createRuntime } from '@/runtime/createRuntime';
import { startCrashReports } from '@/services/crashReports';

import { name } from './app.json';

// Made once for the process: Android may close the screen and keep the alerts running.
const runtime = createRuntime();
startCrashReports(runtime.store);

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(name, () => Root);
