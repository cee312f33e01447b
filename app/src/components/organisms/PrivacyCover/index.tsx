import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/theme';
import { useAppSelector } from '@/store/hooks';
import { selectIsCovered } from '@/store/reducers/session';

import Wordmark from './Wordmark';

/** Hides the sites from the app switcher, and until a return has been judged for relocking. */
export default function PrivacyCover() {
  const covered = useAppSelector(selectIsCovered);
  const backgroundColor = usePalette().background;

  return (
    covered && (
      <View
        style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor }]}
        testID="privacy-cover"
      >
        <Wordmark />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center', zIndex: 1000 },
});
