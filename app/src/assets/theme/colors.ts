import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_OUTLINE_CONTRAST = 3;
const BLACK = '#000000';
export const WHITE = '#FFFFFF';

export const contrast = (one: string, other: string) =>
  colord(one).contrast(other);

/** `color` laid over `ground` at this opacity, as one opaque colour. */
export function blend(color: string, ground: string, opacity: number): string {
  const top = colord(color).toRgb();
  const bottom = colord(ground).toRgb();
  const channel = (name: 'b' | 'g' | 'r') =>
    top[name] * opacity + bottom[name] * (1 - opacity);
  return colord({ b: channel('b'), g: channel('g'), r: channel('r') }).toHex();
}

/** Black or white, whichever reads better on `fill`. */
export const inkOn = (fill: string) =>
  contrast(WHITE, fill) >= contrast(BLACK, fill) ? WHITE : BLACK;
