import type { Key } from '@remote-alarm/protocol';
import type { KeypadDevice } from './types';

import { DIGIT_KEYS } from '@remote-alarm/protocol';

const KEYS_BY_NAME = new Map<string, Key>([
  ...DIGIT_KEYS.map((digit) => [digit, digit] as const),
  ['a', 'A'],
  ['arrowdown', 'down'],
  ['arrowleft', 'left'],
  ['arrowright', 'right'],
  ['arrowup', 'up'],
  ['b', 'B'],
  ['backspace', 'no'],
  ['enter', 'yes'],
  ['escape', 'no'],
  ['m', 'menu'],
]);

function keyOf({ altKey, ctrlKey, key, metaKey }: KeyboardEvent) {
  const isShortcut = altKey || ctrlKey || metaKey;
  return isShortcut || document.querySelector('[aria-modal="true"]')
    ? undefined
    : KEYS_BY_NAME.get(key.toLowerCase());
}

/** Back, Help or a banner, if the user has moved the focus there. */
function focusedControl() {
  const focused = document.activeElement;
  return focused instanceof HTMLElement &&
    focused !== document.body &&
    !focused.dataset.testid?.startsWith('key-')
    ? focused
    : undefined;
}

export const keypadDevice: KeypadDevice = {
  displayFont: () => 'ui-monospace, Menlo, Consolas, monospace',

  listenToKeyboard(input) {
    // By position, because Shift can change a key's name between its fall and its rise.
    const held = new Map<string, Key>();
    const listening = new AbortController();
    // Captured, so that Enter means the tick even while another key has the focus.
    const options = { capture: true, signal: listening.signal };

    function onDown(event: KeyboardEvent) {
      const key = keyOf(event);
      const control = focusedControl();
      if (!key || (key === 'yes' && control)) {
        return;
      }
      event.preventDefault();
      event.stopPropagation();
      control?.blur();
      if (!event.repeat) {
        held.set(event.code, key);
        input.down(key);
      }
    }

    function onUp({ code }: KeyboardEvent) {
      const key = held.get(code);
      if (key) {
        held.delete(code);
        input.up(key);
      }
    }

    window.addEventListener('keydown', onDown, options);
    window.addEventListener('keyup', onUp, options);
    window.addEventListener('blur', input.releaseAll, {
      signal: listening.signal,
    });
    return () => listening.abort();
  },
};
