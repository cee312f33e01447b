export const bytes = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex');

export const reply = (id, hex, count = 1) => ({
  count,
  data: bytes(hex),
  id,
  start: 1,
});
