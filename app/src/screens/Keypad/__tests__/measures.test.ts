import { LAMPS_HEIGHT, measureKeypad, SCREEN_PADDING } from '../measures';

// What is left under the status and title bars, and under a banner where one is named.
const ROOMS = [
  ['a small phone', 320, 492],
  ['a small phone with a banner', 320, 420],
  ['a small phone on its side', 568, 264],
  ['a small phone on its side with a banner', 568, 200],
  ['a phone', 390, 707],
  ['a phone on its side', 750, 313],
  ['a tablet', 1180, 740],
];

describe.each([2, 4])('with a display of %i lines', (lines) => {
  test.each(ROOMS)('everything fits %s', (_, width, height) => {
    const size = measureKeypad({ height, width }, { columns: 20, lines });
    const { arrowHeight, columnWidth, gap, headHeight, keyHeight } = size;
    const edges = 2 * size.padding + 2;
    const digitsHeight = 4 * keyHeight + 3 * gap;
    const displayHeight = lines * size.lineHeight + 2 * SCREEN_PADDING;

    expect(displayHeight + LAMPS_HEIGHT + arrowHeight).toBeLessThan(headHeight);
    expect(
      edges +
        size.margin +
        digitsHeight +
        (size.sideBySide ? 0 : headHeight + gap),
    ).toBeLessThanOrEqual(height);
    expect(
      edges + (size.sideBySide ? 2 * (columnWidth + gap) : columnWidth),
    ).toBeLessThanOrEqual(width);
    expect(
      Math.min(arrowHeight, keyHeight, (columnWidth - 3 * gap) / 4),
    ).toBeGreaterThanOrEqual(44);
    expect(size.fontSize).toBeGreaterThanOrEqual(14);
  });
});
