import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '@/assets/theme';

import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCRIM, SPACE } from '@/assets/theme';
import { Card, IconDisc } from '@/components/atoms';
import { CenteredHeading } from '@/components/molecules';
import { useBreakpoint } from '@/hooks/theme';

import PrivacyCover from '../PrivacyCover';
import ToastHost from '../ToastHost';

type Props = {
  /** Buttons, main one first. They stay in view while the rest scrolls. */
  actions?: ReactNode;
  children?: ReactNode;
  icon?: LucideIcon;
  message?: string;
  /** Back, Escape, a tap outside, or another screen opening, as from a tapped alert. */
  onClose: () => void;
  title: string;
  tone?: Tone;
  visible?: boolean;
};

/** It closes at once, with no fade, because iOS cannot open a modal while another is closing. */
export default function Dialog({
  actions,
  children,
  icon,
  message,
  onClose,
  title,
  tone,
  visible = true,
}: Props) {
  const insets = useSafeAreaInsets();
  // Left to itself, the modal keeps its backdrop's size when a browser is resized.
  const { height, width } = useWindowDimensions();
  const { isNarrow } = useBreakpoint();
  // The modal takes 0 to mean its default.
  const fadeMs = useReducedMotion() ? 1 : 200;
  const navigation = useContext(NavigationContext);

  useEffect(
    () =>
      visible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [navigation, onClose, visible],
  );

  if (!visible) {
    return null;
  }
  return (
    <Modal
      animationIn="fadeIn"
      animationInTiming={fadeMs}
      backdropColor={SCRIM.color}
      backdropOpacity={SCRIM.opacity}
      backdropTransitionInTiming={fadeMs}
      deviceHeight={height}
      deviceWidth={width}
      isVisible
      onBackButtonPress={() => onClose()}
      onBackdropPress={() => onClose()}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* The modal's own avoidKeyboard works on iOS alone. */}
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <Card
          onAccessibilityEscape={() => onClose()}
          style={[
            styles.card,
            {
              marginBottom: insets.bottom + SPACE.gutter,
              marginTop: insets.top + SPACE.gutter,
            },
          ]}
        >
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <CenteredHeading
              emblem={
                icon &&
                !isNarrow && <IconDisc icon={icon} size={56} tone={tone} />
              }
              message={message}
              title={title}
            />
            {children}
          </ScrollView>
          {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
        </Card>
      </KeyboardAvoidingView>
      {/* A modal lies above the app's own toasts and cover, so it brings its own. */}
      <ToastHost />
      <PrivacyCover />
    </Modal>
  );
}

const INSET = 20;

const styles = StyleSheet.create({
  actions: { gap: SPACE.row, padding: INSET, paddingTop: SPACE.row },
  card: { flexShrink: 1, gap: 0, maxWidth: 400, padding: 0, width: '100%' },
  content: {
    gap: SPACE.gutter,
    padding: INSET,
    paddingBottom: SPACE.row,
    paddingTop: 24,
  },
  modal: { margin: 0 },
  stage: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    pointerEvents: 'box-none',
  },
});
