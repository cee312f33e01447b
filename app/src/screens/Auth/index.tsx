import type { Phase } from '@/store/reducers/session/gate';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE } from '@/assets/theme';
import { Card, Entrance } from '@/components/atoms';
import Wordmark from '@/components/organisms/PrivacyCover/Wordmark';
import { ScreenFrame } from '@/components/templates';
import { useBreakpoint } from '@/hooks/theme';
import { useAppSelector } from '@/store/hooks';
import { selectBiometricsOn, selectGate } from '@/store/reducers/session';

import { help } from './help';
import OfferStep from './OfferStep';
import PasswordStep from './PasswordStep';
import UnlockStep from './UnlockStep';

const ROOMY_HEIGHT = 800;

const STEPS = { offer: OfferStep, password: PasswordStep, unlock: UnlockStep };

const STEP_OF: Partial<Record<Phase, keyof typeof STEPS>> = {
  locked: 'unlock',
  offering: 'offer',
  password: 'password',
  prompting: 'unlock',
  signedOut: 'password',
};

export default function SignInScreen() {
  const { phase } = useAppSelector(selectGate);
  const biometricsOn = useAppSelector(selectBiometricsOn);
  const { isNarrow } = useBreakpoint();
  const { height } = useWindowDimensions();
  const step = STEP_OF[phase];
  // Without biometrics the keystore answers at once, so there is nothing to ask.
  const Step = step && (step !== 'unlock' || biometricsOn) && STEPS[step];

  return (
    <ScreenFrame banners={false} centered help={help} title="">
      <View style={styles.column}>
        <Wordmark compact={height < ROOMY_HEIGHT || phase === 'password'} />
        {Step && (
          <Card style={[styles.card, isNarrow && styles.narrowCard]}>
            <Entrance key={step} style={styles.step}>
              <Step />
            </Entrance>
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
  narrowCard: { padding: SPACE.gutter },
  step: { gap: SPACE.gutter },
});
