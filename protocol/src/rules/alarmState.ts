import type { PanelArea, PartSetLevel } from '../panel';
import type { AlarmState } from '../sites';

export const isArmed = ({ arm }: Pick<PanelArea, 'arm'>) =>
  arm === 'set' || arm === 'partSet';

export function areaState(area: PanelArea): AlarmState {
  if (area.alarm) {
    return 'alarm';
  }
  return area.arm === 'unset' && area.faults.length > 0 ? 'fault' : area.arm;
}

/** Depends on the areas as they are now, and reads Unset only when each is known to be. */
export function siteState(areas: readonly PanelArea[]): AlarmState {
  const states = areas.map(areaState);
  if (states.includes('alarm')) {
    return 'alarm';
  }
  if (states.length === 0 || states.includes('unknown')) {
    return 'unknown';
  }
  if (states.every((state) => state === 'set')) {
    return 'set';
  }
  if (areas.some(isArmed)) {
    return 'partSet';
  }
  return states.includes('fault') ? 'fault' : 'unset';
}

/** The level to call the whole site by: every area is armed, and those part set agree. */
export function sitePartSetLevel(
  areas: readonly PanelArea[],
): PartSetLevel | undefined {
  const levels = new Set(
    areas
      .filter(({ arm }) => arm === 'partSet')
      .map((area) => area.partSetLevel),
  );
  return levels.size === 1 && areas.every(isArmed) ? [...levels][0] : undefined;
}
