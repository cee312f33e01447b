type Versioned = readonly { version: number }[];

/** Versions only rise, so their sum differs from the relay's if any one push was missed. */
export const detailVersion = (detail: {
  fogUnits: Versioned;
  outputs: Versioned;
  zones: Versioned;
}) =>
  [...detail.zones, ...detail.outputs, ...detail.fogUnits].reduce(
    (sum, item) => sum + item.version,
    0,
  );
