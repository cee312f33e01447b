import type { RouteScreenProps } from '@/navigation/routes';

import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { SectionTitle } from '@/components/atoms';
import { MenuRow } from '@/components/molecules';
import { ScreenFrame } from '@/components/templates';

import { help } from './help';
import LockSection from './LockSection';

export default function SecurityScreen({
  navigation,
}: RouteScreenProps<'Security'>) {
  return (
    <ScreenFrame help={help} onBack={navigation.goBack} title="Security">
      <View style={styles.rows}>
        <LockSection />
        <SectionTitle>Account</SectionTitle>
        <MenuRow
          icon={RectangleEllipsis}
          label="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuRow
          detail="Sign out one that you have lost"
          icon={MonitorSmartphone}
          label="Signed-in devices"
          onPress={() => navigation.navigate('Devices')}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.row } });
