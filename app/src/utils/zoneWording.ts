import type { ZoneState, ZoneType } from '@remote-alarm/protocol';
import type { StateLook } from './alarmWords';

import Activity from 'lucide-react-native/icons/activity';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flame from 'lucide-react-native/icons/flame';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Radar from 'lucide-react-native/icons/radar';
import Siren from 'lucide-react-native/icons/siren';

import { EVENT_LOOKS } from './eventWording';

export const ZONE_STATE_LOOKS: Record<ZoneState, StateLook> = {
  active: { icon: Activity, label: 'Active', tone: 'set' },
  closed: { icon: DoorClosed, label: 'Closed', tone: 'unset' },
  fault: EVENT_LOOKS.fault,
  omitted: { icon: CircleSlash, label: 'Omitted', tone: 'partSet' },
  open: { icon: DoorOpen, label: 'Open', tone: 'fault' },
  tamper: EVENT_LOOKS.tamper,
  unknown: EVENT_LOOKS.unknown,
};

export const ZONE_TYPE_LOOKS: Record<ZoneType, Omit<StateLook, 'tone'>> = {
  '24h': { icon: Clock, label: '24 hour' },
  entry: { icon: DoorClosed, label: 'Entry' },
  fire: { icon: Flame, label: 'Fire' },
  interior: { icon: Radar, label: 'Interior' },
  panic: { icon: Siren, label: 'Panic' },
  perimeter: { icon: Grid2x2, label: 'Perimeter' },
  unknown: { icon: CircleQuestionMark, label: 'Unknown type' },
};
