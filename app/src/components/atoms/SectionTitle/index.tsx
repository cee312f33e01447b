import { StyleSheet } from 'react-native';

import AppText from '../AppText';

type Props = { children: string };

export default function SectionTitle({ children }: Props) {
  return (
    <AppText
      color="muted"
      role="heading"
      style={styles.title}
      variant="rowTitle"
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: 6 } });
