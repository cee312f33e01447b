import type { CustomColors } from '@/assets/theme';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { faintPairs, MIN_TEXT_CONTRAST } from '@/assets/theme';
import { InlineNotice } from '@/components/molecules';

import { ROLE_NAMES } from './colorRoles';

type Props = { colors: CustomColors };

export default function ContrastWarning({ colors }: Props) {
  // Rounded down, so that 4.49 is not shown as the 4.5 that it falls short of.
  const lines = faintPairs(colors).map(
    ({ color, ground, ratio }) =>
      `${ROLE_NAMES[color]} on ${ground} is ${Math.floor(ratio * 10) / 10}:1.`,
  );
  return (
    lines.length > 0 && (
      <InlineNotice
        icon={TriangleAlert}
        message={`${lines.join(' ')} Aim for ${MIN_TEXT_CONTRAST}:1. You can still save.`}
        title="Hard to read"
        tone="fault"
      />
    )
  );
}
