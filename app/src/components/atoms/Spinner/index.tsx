import type { TextColor } from '@/assets/theme';

import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/hooks/theme';

type Props = { color?: TextColor; label: string };

export default function Spinner({ color = 'primary', label }: Props) {
  const palette = usePalette();
  return (
    <ActivityIndicator
      accessible
      aria-label={label}
      color={palette[color]}
      role="progressbar"
    />
  );
}
