import type { Event } from '@bugsnag/react-native';
import type { AppStore } from '@/store';

import Bugsnag from '@bugsnag/react-native';

import Handset from '@/native/NativeHandset';
import { follow } from '@/store/follow';
import { selectUser } from '@/store/reducers/session';

/** Bugsnag files a thrown value that is not an Error here, whole. */
const THROWN_VALUE_SECTIONS = [
  'error cause',
  'ErrorUtils globalHandler',
  'notify()',
  'promise rejection tracking',
];

/** A message may quote anything, a code included, so a report keeps the kind of error and its stack. */
function withoutFreeText(event: Event) {
  event.errors.forEach((error) => (error.errorMessage = ''));
  THROWN_VALUE_SECTIONS.forEach((section) => event.clearMetadata(section));
}

/** Does nothing unless the build has a Bugsnag key. The browser app reports nothing. */
export function startCrashReports(store: AppStore) {
  if (!Handset.crashReportsStarted()) {
    return;
  }
  Bugsnag.start({
    logger: null,
    onBreadcrumb: () => false,
    onError: withoutFreeText,
  });
  follow(
    store,
    (state) => selectUser(state)?.id,
    (userId) => Bugsnag.setUser(userId),
  );
}
