import { emulatedDriver } from '../orisec/__tests__/emulated';
import { standInDriver } from '../standIn';
import { rigFor, standInOnFakeTime } from './rig';

/** A new make of panel joins the suite with one line here, given a stand-in behind its protocol. */
const DRIVERS = {
  orisec: (panel, { fog }) => emulatedDriver(panel, { wiresFog: fog }).factory,
  'orisec, on an awkward panel': (panel, { fog }) =>
    emulatedDriver(panel, {
      clockSkewMs: -7 * 60_000,
      foreignDatagrams: true,
      lacks: [20],
      loginByPort: false,
      omitRuleBytes: 2,
      split: 'frames',
      wiresFog: fog,
    }).factory,
  'stand-in': standInDriver,
};

export const MAKES = Object.keys(DRIVERS);

/** Long enough for a driver that polls to have seen a change and read the panel's log. */
export const NOTICE_MS = 6000;

export async function startMake(make, { fog = false, layout = 'home' } = {}) {
  const panel = standInOnFakeTime({ layout });
  return { panel, rig: await rigFor(DRIVERS[make](panel, { fog })).start() };
}
