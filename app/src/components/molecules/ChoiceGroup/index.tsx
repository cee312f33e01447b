import type { LucideIcon } from 'lucide-react-native';

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/assets/theme';
import { AppText, Card, Glyph, Tappable } from '@/components/atoms';
import { usePalette } from '@/hooks/theme';

type Props<Value> = {
  label: string;
  onChange: (value: Value) => void;
  options: readonly {
    detail?: string;
    icon?: LucideIcon;
    label: string;
    value: Value;
  }[];
  value: undefined | Value;
};

/** One choice out of a few, each on its own line. */
export default function ChoiceGroup<Value extends number | string>({
  label,
  onChange,
  options,
  value,
}: Props<Value>) {
  const palette = usePalette();
  return (
    <Card aria-label={label} role="radiogroup" style={styles.group}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Tappable
            accessibilityHint={option.detail}
            aria-checked={chosen}
            key={option.value}
            label={option.label}
            onPress={() => onChange(option.value)}
            role="radio"
            style={[
              styles.option,
              index > 0 && { borderColor: palette.hairline, borderTopWidth: 1 },
            ]}
          >
            {option.icon && <Glyph color="primary" icon={option.icon} />}
            <View style={styles.words}>
              <AppText variant={chosen ? 'cardTitle' : 'body'}>
                {option.label}
              </AppText>
              {Boolean(option.detail) && (
                <AppText color="muted" variant="detail">
                  {option.detail}
                </AppText>
              )}
            </View>
            <Glyph
              color={chosen ? 'primary' : 'offline'}
              icon={chosen ? CircleCheck : Circle}
              size={22}
            />
          </Tappable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.menuRow, gap: 0, padding: 0 },
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.icon,
    minHeight: 52,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.row,
  },
  words: { flex: 1, gap: 2 },
});
