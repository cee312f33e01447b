import type { ReactNode } from 'react';

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { AppText, IconButton } from '@/components/atoms';

type Props = {
  actions: ReactNode;
  large?: boolean;
  onBack?: () => void;
  subtitle?: string;
  title: string;
};

export default function TitleBar({
  actions,
  large,
  onBack,
  subtitle,
  title,
}: Props) {
  return (
    <View style={[styles.bar, large && styles.large]}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
      <View style={[styles.words, !onBack && styles.indented]}>
        {title !== '' && (
          <AppText
            maxFontSizeMultiplier={1.4}
            // Two sites' names may differ only at the end.
            numberOfLines={subtitle || large ? 1 : 2}
            role="heading"
            variant={large ? 'pageTitle' : 'barTitle'}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            color="muted"
            maxFontSizeMultiplier={1.4}
            numberOfLines={1}
            variant="detail"
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 64,
    paddingHorizontal: 6,
    paddingVertical: SPACE.tight,
  },
  indented: { paddingLeft: SPACE.gutter - 6 },
  large: { paddingTop: SPACE.gutter },
  words: { flex: 1, paddingHorizontal: SPACE.tight },
});
