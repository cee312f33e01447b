import type { Site } from '@remote-alarm/protocol';

import { FilterToggle } from '@/components/atoms';
import { FilterBar } from '@/components/molecules';

export type InboxTab = Pick<Site, 'id' | 'name' | 'unreadCount'>;

type Props = {
  onChoose: (scope: string) => void;
  scope: string;
  tabs: InboxTab[];
};

export default function InboxTabs({ onChoose, scope, tabs }: Props) {
  return (
    <FilterBar label="Alerts of" role="tablist">
      {tabs.map(({ id, name, unreadCount }) => (
        <FilterToggle
          count={unreadCount}
          key={id}
          label={name}
          onPress={() => onChoose(id)}
          role="tab"
          selected={id === scope}
          spokenLabel={
            unreadCount > 0 ? `${name}, ${unreadCount} unread` : name
          }
        />
      ))}
    </FilterBar>
  );
}
