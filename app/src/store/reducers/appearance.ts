import type { PayloadAction } from '@reduxjs/toolkit';
import type { CustomColors } from '@/assets/theme';

import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { customColorsSchema, faintPairs } from '@/assets/theme';

import { persisted } from '../persisted';

const schema = z.object({
  customColors: customColorsSchema.optional(),
  themeMode: z.enum(['system', 'light', 'dark', 'custom']),
});
type Appearance = z.infer<typeof schema>;
export type ThemeMode = Appearance['themeMode'];

const initialState: Appearance = { themeMode: 'system' };

// The theme belongs to the device, so it outlasts a sign-out.
const slice = createSlice({
  initialState,
  name: 'appearance',
  reducers: {
    customColorsSaved: (_state, { payload }: PayloadAction<CustomColors>) => ({
      customColors: payload,
      themeMode: 'custom' as const,
    }),
    themeChosen(state, { payload }: PayloadAction<ThemeMode>) {
      state.themeMode = payload;
    },
    themeReset: () => initialState,
  },
  selectors: {
    selectCustomColors: (state) => state.customColors,
    selectIsTextFaint: ({ customColors, themeMode }) =>
      themeMode === 'custom' &&
      customColors !== undefined &&
      faintPairs(customColors).some(({ color }) => color === 'text'),
    selectThemeMode: (state) => state.themeMode,
  },
});

export const { customColorsSaved, themeChosen, themeReset } = slice.actions;
export const { selectCustomColors, selectIsTextFaint, selectThemeMode } =
  slice.selectors;
export const appearanceReducer = () =>
  persisted({ key: slice.name, schema, version: 1 }, slice.reducer);
