import type { Key } from '@remote-alarm/protocol';
import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';

interface KeyFace {
  icon?: LucideIcon;
  /** What the screen reader calls it, and its legend unless it has an icon. */
  name: string;
  /** How many columns it spans. */
  span?: number;
  /** Digits have none. */
  tone?: Tone;
}

const FACES: Partial<Record<Key, KeyFace>> = {
  A: { name: 'A', tone: 'primary' },
  B: { name: 'B', tone: 'primary' },
  down: { icon: ChevronDown, name: 'Down', tone: 'primary' },
  left: { icon: ChevronLeft, name: 'Left', tone: 'primary' },
  menu: { name: 'Menu', tone: 'primary' },
  no: { icon: X, name: 'No', tone: 'alarm' },
  right: { icon: ChevronRight, name: 'Right', tone: 'primary' },
  up: { icon: ChevronUp, name: 'Up', tone: 'primary' },
  yes: { icon: Check, name: 'Yes', span: 2, tone: 'unset' },
};

export const faceOf = (key: Key): KeyFace => FACES[key] ?? { name: key };

export type KeyRow = readonly Key[];

export const ARROW_ROWS: readonly KeyRow[] = [['left', 'up', 'down', 'right']];

export const MAIN_ROWS: readonly KeyRow[] = [
  ['1', '2', '3', 'A'],
  ['4', '5', '6', 'B'],
  ['7', '8', '9', 'menu'],
  ['no', '0', 'yes'],
];
