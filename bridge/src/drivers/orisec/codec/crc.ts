const TABLE = Uint16Array.from({ length: 256 }, (_, index) => {
  let entry = index << 8;
  for (let bit = 0; bit < 8; bit += 1) {
    entry = (entry << 1) ^ (entry & 0x80_00 ? 0x10_21 : 0);
  }
  return entry;
});

/**
 * No library has this CRC: it pairs the left-shifting 0x1021 table with a
 * right-shifting update, so CCITT-FALSE fails on every real frame.
 */
export const crcOf = (bytes: Uint8Array) =>
  bytes.reduce(
    (crc, byte) => (TABLE[(crc ^ byte) & 0xff] ?? 0) ^ (crc >> 8),
    0xff_ff,
  );
