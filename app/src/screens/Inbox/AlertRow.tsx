import type { Notification } from '@remote-alarm/protocol';

import { memo } from 'react';

import { StateTag } from '@/components/atoms';
import { FeedRow } from '@/components/molecules';
import { SEVERITY_NAMES } from '@/services/alerts/severityNames';
import { EVENT_LOOKS } from '@/utils/eventWording';

const TONES = { alarm: 'alarm', info: 'primary', warning: 'fault' } as const;

type Props = {
  alert: Notification;
  onOpen: (alert: Notification) => void;
  when: string;
};

function AlertRow({ alert, onOpen, when }: Props) {
  const { eventType, read, severity, title } = alert;
  const tone = TONES[severity];
  const kind = SEVERITY_NAMES[severity];
  return (
    <FeedRow
      icon={EVENT_LOOKS[eventType].icon}
      label={`${read ? 'Read' : 'Unread'} ${kind.toLowerCase()}: ${title}, ${when}`}
      onPress={() => onOpen(alert)}
      tag={!read && <StateTag label="New" tone={tone} />}
      time={`${kind} · ${when}`}
      title={title}
      tone={read ? 'offline' : tone}
    />
  );
}

export default memo(AlertRow);
