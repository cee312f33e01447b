import { useContext } from 'react';

import { PaletteContext } from '@/context/paletteContext';

export const usePalette = () => useContext(PaletteContext);
