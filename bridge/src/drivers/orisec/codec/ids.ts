/** The commands and tables that the driver uses. */
export const Id = {
  // Commands and single records
  arming: 11,
  config: 20,
  control: 6,
  display: 9,
  error: 99,
  key: 10,
  log: 12,
  login: 1,
  panelInfo: 2,
  user: 3,
  // Programming
  areaCount: 1141,
  areaNames: 2110,
  omitRules: 1150,
  outputCount: 3524,
  outputNames: 3520,
  partSetNames: 3540,
  zoneAreas: 1140,
  zoneCount: 1114,
  zoneNames: 1120,
  zoneTypes: 1110,
  // Live state
  activations: 10_140,
  flags: 10_320,
  outputs: 10_340,
  zoneStatus: 10_110,
  // The panel's clock
  day: 9140,
  hour: 9110,
  minute: 9120,
  month: 9150,
  second: 9130,
  year: 9160,
} as const;

/** The first data byte of an error block, or of a refused login. */
export const PanelError = { badCode: 3, codeRefused: 4, unsupported: 5 };
