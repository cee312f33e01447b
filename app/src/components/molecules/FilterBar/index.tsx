import type { ReactNode } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';

type Props = {
  children: ReactNode;
  label: string;
  role?: 'group' | 'radiogroup' | 'tablist';
};

/** A line of FilterToggles above a list, scrolling sideways when it overflows. */
export default function FilterBar({ children, label, role = 'group' }: Props) {
  return (
    <View aria-label={label} role={role}>
      <ScrollView
        contentContainerStyle={styles.line}
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: 8, paddingHorizontal: SPACE.gutter, paddingTop: 8 },
});
