import type { Notification } from '@remote-alarm/protocol';

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/assets/theme';
import { FeedRow } from '@/components/molecules';
import { usePalette } from '@/hooks/theme';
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
  const palette = usePalette();
  const tone = TONES[severity];
  const kind = SEVERITY_NAMES[severity];
  return (
    <FeedRow
      icon={EVENT_LOOKS[eventType].icon}
      label={`${read ? 'Read' : 'Unread'} ${kind.toLowerCase()}: ${title}, ${when}`}
      onPress={() => onOpen(alert)}
      time={`${kind} · ${when}`}
      title={title}
      tone={read ? 'offline' : tone}
      trailing={
        !read && (
          <View style={[styles.unread, { backgroundColor: palette[tone] }]} />
        )
      }
    />
  );
}

export default memo(AlertRow);

const styles = StyleSheet.create({
  unread: { borderRadius: RADIUS.round, height: 10, marginRight: 2, width: 10 },
});
