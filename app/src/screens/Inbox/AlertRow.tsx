import type { Notification } from '@remote-alarm/protocol';

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/assets/theme';
import { FeedRow } from '@/components/molecules';
import { usePalette } from '@/hooks/theme';
import { SEVERITY_NAMES } from '@/services/alerts/severityNames';
import { useAppSelector } from '@/store/hooks';
import { selectSite } from '@/store/reducers/sites';
import { EVENT_LOOKS } from '@/utils/eventWording';

const TONES = { alarm: 'alarm', info: 'primary', warning: 'fault' } as const;

type Props = {
  alert: Notification;
  onOpen: (alert: Notification) => void;
  when: string;
};

/** The relay puts the site's name before the text, and a site may have been renamed since. */
function partsOf(title: string, siteName = '') {
  const prefix = `${siteName}: `;
  return title.startsWith(prefix)
    ? { site: siteName, text: title.slice(prefix.length) }
    : { text: title };
}

function AlertRow({ alert, onOpen, when }: Props) {
  const { eventType, read, severity, siteId, title } = alert;
  const siteName = useAppSelector((state) => selectSite(state, siteId)?.name);
  const { site, text } = partsOf(title, siteName);
  const palette = usePalette();
  const tone = TONES[severity];
  const kind = SEVERITY_NAMES[severity];
  return (
    <FeedRow
      icon={EVENT_LOOKS[eventType].icon}
      label={`${read ? 'Read' : 'Unread'} ${kind.toLowerCase()}: ${[site, text, when].filter(Boolean).join(', ')}`}
      onPress={() => onOpen(alert)}
      time={[site, kind, when].filter(Boolean).join(' · ')}
      title={text}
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
