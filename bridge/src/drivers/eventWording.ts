import type { Actor, PanelZone } from '@remote-alarm/protocol';

// Shared by the drivers, so that events read alike whatever the make of panel.

const LIST = new Intl.ListFormat('en-GB');

export const listOf = (names: readonly string[]) => LIST.format(names);

export const namesOf = (items: readonly { name: string }[]) =>
  listOf(items.map(({ name }) => name));

export const byWhom = ({ name, via }: Actor) =>
  `by ${name} ${via === 'app' ? 'from the app' : 'at the panel'}`;

export const zoneLabel = (zone: Pick<PanelZone, 'name' | 'number'>) =>
  `${zone.name} (zone ${zone.number})`;
