import type { ReactNode } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';

type Props = {
  children: ReactNode;
  label: string;
  role?: 'group' | 'radiogroup' | 'tablist';
  /** Takes a second line instead of scrolling sideways. */
  wrap?: boolean;
};

/** A line of FilterToggles above a list. */
export default function FilterBar({
  children,
  label,
  role = 'group',
  wrap,
}: Props) {
  return (
    <View aria-label={label} role={role}>
      {wrap ? (
        <View style={[styles.line, styles.wrapped]}>{children}</View>
      ) : (
        <ScrollView
          contentContainerStyle={styles.line}
          horizontal
          showsHorizontalScrollIndicator={false}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    columnGap: 8,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
  },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
