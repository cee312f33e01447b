import type { CustomColors } from '@/assets/theme';

export type ColorRole = keyof CustomColors;

export const ROLE_NAMES: Record<ColorRole, string> = {
  alarm: 'Alarm',
  background: 'Background',
  primary: 'Primary',
  surface: 'Surface',
  text: 'Text',
};

export const ROLES: ColorRole[] = [
  'primary',
  'background',
  'surface',
  'text',
  'alarm',
];

/** Suggestions by name: one set that suits a dark theme and one that suits a light one. */
export const SHADES: Record<ColorRole, Record<string, string>[]> = {
  alarm: [
    {
      Coral: '#EE6F83',
      Flame: '#FF7A59',
      Orange: '#FF9F43',
      Pink: '#F472B6',
      Scarlet: '#FF6B6B',
    },
    {
      Brick: '#B3261E',
      Crimson: '#CA1835',
      Magenta: '#B4176E',
      Rust: '#B93C0B',
      Wine: '#8E1230',
    },
  ],
  background: [
    {
      Black: '#000000',
      Charcoal: '#141416',
      Forest: '#0C1F1A',
      Navy: '#1A1A2E',
      Plum: '#1F1426',
    },
    {
      Cream: '#FBF6EC',
      Lilac: '#F9F7FF',
      Mint: '#F0F9F4',
      Mist: '#F1F4F8',
      White: '#FFFFFF',
    },
  ],
  primary: [
    {
      Gold: '#F2C14E',
      Lavender: '#C4A5FF',
      Periwinkle: '#7E96EE',
      Sky: '#5CC8F5',
      Turquoise: '#3FD6BE',
    },
    {
      Blue: '#1565C0',
      Bronze: '#8A5A00',
      Navy: '#0F3460',
      Teal: '#0B6E69',
      Violet: '#6432D6',
    },
  ],
  surface: [
    {
      Charcoal: '#212125',
      Forest: '#143029',
      Navy: '#16213E',
      Plum: '#2D1E38',
      Slate: '#1E293B',
    },
    {
      Cream: '#FFFCF5',
      Lilac: '#F1EDFB',
      Mint: '#E6F4EC',
      Mist: '#E8EDF4',
      White: '#FFFFFF',
    },
  ],
  text: [
    {
      Ice: '#DCEBFF',
      Ivory: '#FFF6E0',
      Mint: '#DDF5E8',
      Silver: '#D5D9E0',
      White: '#FFFFFF',
    },
    {
      Black: '#000000',
      Charcoal: '#2A2A2E',
      Forest: '#12302A',
      Navy: '#141938',
      Sepia: '#3B2A1A',
    },
  ],
};
