import type { DriverFactory, OrisecOptions } from '@remote-alarm/bridge';
import type { OrisecFlags } from './options';

import { orisecDriver, resolvePanelAddress } from '@remote-alarm/bridge';

import { readFogUnits } from './settingsFile';

export async function loadPanelOptions({
  address,
  settings,
  timeZone,
}: OrisecFlags): Promise<Omit<OrisecOptions, 'code'>> {
  if (!address) {
    throw new Error("The panel's address is missing. Give --address HOST:PORT");
  }
  return {
    address: await resolvePanelAddress(address),
    fogUnits: settings ? await readFogUnits(settings) : [],
    timeZone,
  };
}

export const driverFromFlags = async (
  flags: OrisecFlags,
  code: string,
): Promise<DriverFactory> =>
  orisecDriver({ ...(await loadPanelOptions(flags)), code });
