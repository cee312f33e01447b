import type { Cancel } from '@remote-alarm/protocol';
import type { KeyInput } from '../keyInput';

export interface KeypadDevice {
  /** The system's fixed-width face. */
  displayFont(): string;
  listenToKeyboard(input: KeyInput): Cancel;
}
