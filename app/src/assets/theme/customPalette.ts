import type { Palette } from './palettes';

import { colord } from 'colord';
import { z } from 'zod';

import {
  blend,
  contrast,
  inkOn,
  MIN_OUTLINE_CONTRAST,
  MIN_TEXT_CONTRAST,
  WHITE,
} from './colors';
import { dayPalette, nightPalette, tintOver } from './palettes';

/** Takes a colour as people paste it: with or without `#`, in 3 or 6 digits, in any case. */
export const hexColorSchema = z
  .string()
  .trim()
  .regex(/^#?([\da-f]{3}){1,2}$/i, 'Use a hex colour, such as #4C6DE8')
  .transform((hex) =>
    colord(`#${hex.replace('#', '')}`)
      .toHex()
      .toUpperCase(),
  );

export const customColorsSchema = z.object({
  alarm: hexColorSchema,
  background: hexColorSchema,
  primary: hexColorSchema,
  surface: hexColorSchema,
  text: hexColorSchema,
});
export type CustomColors = z.infer<typeof customColorsSchema>;

export const colorsOf = (palette: Palette) => customColorsSchema.parse(palette);

const STEPS = 50;

/** The five colours as chosen, and the rest moved towards black or white until they read. */
export function customPalette(colors: CustomColors): Palette {
  const { background, surface, text } = colors;
  const ink = inkOn(surface);
  const isDark = inkOn(background) === WHITE;
  const stock = isDark ? nightPalette : dayPalette;

  const nearest = (color: string, passes: (candidate: string) => boolean) =>
    Array.from({ length: STEPS }, (_, step) =>
      blend(ink, color, step / STEPS),
    ).find(passes) ?? ink;
  const standsOut = (color: string, ratio: number) =>
    contrast(color, background) >= ratio && contrast(color, surface) >= ratio;
  const tone = (color: string) =>
    nearest(
      color,
      (each) =>
        standsOut(each, MIN_TEXT_CONTRAST) &&
        contrast(each, tintOver(surface, each)) >= MIN_TEXT_CONTRAST,
    );

  return {
    alarm: tone(colors.alarm),
    alarmFill: colors.alarm,
    background,
    fault: tone(stock.fault),
    hairline: blend(ink, surface, 0.14),
    isDark,
    muted: tone(blend(text, surface, 0.7)),
    offline: tone(stock.offline),
    onAlarm: inkOn(colors.alarm),
    onPrimary: inkOn(colors.primary),
    outline: nearest(surface, (each) => standsOut(each, MIN_OUTLINE_CONTRAST)),
    partSet: tone(stock.partSet),
    primary: tone(colors.primary),
    primaryFill: colors.primary,
    set: tone(stock.set),
    surface,
    text,
    unset: tone(stock.unset),
  };
}

/** Each chosen colour that is too faint to read on a chosen ground. */
export const faintPairs = (colors: CustomColors) =>
  (['text', 'primary', 'alarm'] as const)
    .flatMap((color) =>
      (['background', 'surface'] as const).map((ground) => ({
        color,
        ground,
        ratio: contrast(colors[color], colors[ground]),
      })),
    )
    .filter(({ ratio }) => ratio < MIN_TEXT_CONTRAST);
