import { MotiView } from 'moti';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE } from '@/assets/theme';
import { Card, Entrance } from '@/components/atoms';
import Wordmark from '@/components/organisms/PrivacyCover/Wordmark';
import { ScreenFrame } from '@/components/templates';
import { useBreakpoint } from '@/hooks/theme';

import { help } from './help';
import OfferStep from './OfferStep';
import PasswordStep from './PasswordStep';
import UnlockStep from './UnlockStep';
import { FADE_OUT_MS, useShownStep } from './useShownStep';

const ROOMY_HEIGHT = 800;

const STEPS = { offer: OfferStep, password: PasswordStep, unlock: UnlockStep };

export default function SignInScreen() {
  const { gate, leaving, step } = useShownStep();
  const { isNarrow } = useBreakpoint();
  const { height } = useWindowDimensions();
  const Step = step && STEPS[step];

  return (
    <ScreenFrame banners={false} centered help={help} title="">
      <View style={styles.column}>
        <Wordmark
          compact={height < ROOMY_HEIGHT || gate.phase === 'password'}
        />
        {Step && (
          <Card style={[styles.card, isNarrow && styles.narrowCard]}>
            <MotiView
              animate={{ opacity: leaving ? 0 : 1 }}
              aria-hidden={leaving}
              key={step}
              style={leaving && styles.leaving}
              transition={{ duration: FADE_OUT_MS, type: 'timing' }}
            >
              <Entrance style={styles.step}>
                <Step gate={gate} />
              </Entrance>
            </MotiView>
          </Card>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero, padding: 24 },
  column: {
    alignSelf: 'center',
    gap: 24,
    maxWidth: 400,
    // Balances the title bar, so that the card looks centred.
    paddingBottom: 48,
    width: '100%',
  },
  leaving: { pointerEvents: 'none' },
  narrowCard: { padding: SPACE.gutter },
  step: { gap: SPACE.gutter },
});
