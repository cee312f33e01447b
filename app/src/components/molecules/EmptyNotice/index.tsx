import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { ActionButton, AppText, Card, IconDisc } from '@/components/atoms';

type Props = {
  action?: { icon?: LucideIcon; label: string; onPress: () => void };
  icon: LucideIcon;
  message?: string;
  title: string;
  tone?: Tone;
};

export default function EmptyNotice({
  action,
  icon,
  message,
  title,
  tone,
}: Props) {
  return (
    <Card style={styles.card}>
      <IconDisc icon={icon} size={72} tone={tone} />
      <AppText centered variant="barTitle">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText centered color="muted" variant="bodySmall">
          {message}
        </AppText>
      )}
      {action && <ActionButton {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: 8, minWidth: 180 },
  card: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 32 },
});
