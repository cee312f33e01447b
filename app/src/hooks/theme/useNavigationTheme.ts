import type { Theme } from '@react-navigation/native';

import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { usePalette } from './usePalette';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      colors: {
        background: palette.background,
        border: palette.hairline,
        card: palette.background,
        notification: palette.alarmFill,
        primary: palette.primary,
        text: palette.text,
      },
      dark: palette.isDark,
      fonts: DefaultTheme.fonts,
    }),
    [palette],
  );
}
