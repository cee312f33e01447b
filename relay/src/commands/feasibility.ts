import type {
  Capabilities,
  Command,
  CommandOf,
  Verdict,
} from '@remote-alarm/protocol';
import type { PanelChange } from '../panels/panelChange';

import { fogTestBlock, refusal } from '@remote-alarm/protocol';

import { findItem } from '../panels/items';
import { areasOf, capabilitiesOf } from '../panels/siteView';

const missing = (what: string) =>
  refusal('notAllowed', `This panel has no ${what}`);

/** What the command needs that the panel cannot do, in words that follow "cannot". */
function lacking(can: Capabilities, { kind, payload }: Command) {
  if (kind === 'partSet' && !can.partSetLevels.includes(payload.level)) {
    return `part set ${payload.level}`;
  }
  switch (kind) {
    case 'fog':
      return !can.fog && 'control fog units';
    case 'keypad':
      return !can.keypad && 'show its keypad';
    case 'output':
      return !can.outputs && 'switch outputs';
    case 'partSet':
    case 'set':
      return !can.omit && Boolean(payload.omitZones?.length) && 'omit zones';
    case 'reset':
      return !can.reset && 'be reset from the app';
    case 'unset':
      return false;
  }
}

async function fogRefusal(
  { panel, sql }: PanelChange,
  { payload: { action, unitId } }: CommandOf<'fog'>,
) {
  const unit = await findItem(sql, panel.id, 'fogUnits', unitId);
  if (!unit) {
    return missing(`fog unit ${unitId}`);
  }
  const block = action === 'test' && fogTestBlock(unit);
  return block ? refusal('notAllowed', block) : undefined;
}

async function areaRefusal(
  { panel, sql }: PanelChange,
  { areaIds = [], omitZones = [] }: CommandOf<'set'>['payload'],
) {
  const unknownArea = areaIds.find(
    (id) => !areasOf(panel).some((area) => area.id === id),
  );
  if (unknownArea) {
    return missing(`area ${unknownArea}`);
  }
  for (const number of new Set(omitZones)) {
    if (!(await findItem(sql, panel.id, 'zones', number))) {
      return missing(`zone ${number}`);
    }
  }
  return undefined;
}

/** Refuses what this panel could never do. Whether it is ready to set is the panel's to say. */
export async function feasibilityRefusal(
  change: PanelChange,
  command: Command,
): Promise<undefined | Verdict> {
  const { panel, sql } = change;
  const lack = lacking(capabilitiesOf(panel), command);
  if (lack) {
    return refusal('unsupported', `This panel cannot ${lack}`);
  }
  switch (command.kind) {
    case 'fog':
      return fogRefusal(change, command);
    case 'keypad':
      return undefined;
    case 'output': {
      const { number } = command.payload;
      return (await findItem(sql, panel.id, 'outputs', number))
        ? undefined
        : missing(`output ${number}`);
    }
    default:
      return areaRefusal(change, command.payload);
  }
}
