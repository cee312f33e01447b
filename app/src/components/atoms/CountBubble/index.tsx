import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/assets/theme';
import { usePalette } from '@/hooks/theme';

import AppText from '../AppText';

const MOST_SHOWN = 99;

type Props = { count: number };

/** Draws nothing for zero. Put the count in the label of the control that holds it. */
export default function CountBubble({ count }: Props) {
  const palette = usePalette();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.bubble, { backgroundColor: palette.primaryFill }]}>
      <AppText
        color="onPrimary"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        variant="pill"
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 2,
  },
});
