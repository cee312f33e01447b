import type { KeyboardEvent } from 'react';

/** react-native-web lets Space press a button, but not a switch, checkbox, radio or tab. */
export const pressedBySpace = (press: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key === ' ') {
      event.preventDefault();
      if (!event.repeat) {
        press();
      }
    }
  },
});
