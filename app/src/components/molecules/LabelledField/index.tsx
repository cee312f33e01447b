import type { Ref } from 'react';
import type { TextInputProps } from 'react-native';

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { RADIUS, TYPE } from '@/assets/theme';
import { AppText, IconButton } from '@/components/atoms';
import { usePalette } from '@/hooks/theme';

type Props = Omit<TextInputProps, 'secureTextEntry' | 'style'> & {
  error?: string;
  hint?: string;
  label: string;
  ref?: Ref<TextInput>;
  /** Masks the text, with a button to show it. */
  secret?: boolean;
};

export default function LabelledField({
  error,
  hint,
  label,
  onBlur,
  onFocus,
  secret = false,
  ...rest
}: Props) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const readOnly = rest.editable === false;
  const calmEdge = focused ? palette.primary : palette.outline;
  const edge = error ? palette.alarm : calmEdge;

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.box,
          { borderColor: edge, outlineColor: edge },
          focused && styles.focused,
          readOnly && {
            backgroundColor: palette.background,
            borderColor: palette.hairline,
          },
        ]}
      >
        <TextInput
          accessibilityHint={error ?? hint}
          aria-invalid={Boolean(error)}
          aria-label={label}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
          selectionColor={palette.primary}
          {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
          {...rest}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          secureTextEntry={secret && !revealed}
          style={[
            styles.input,
            { color: readOnly ? palette.muted : palette.text },
          ]}
        />
        {secret && (
          <IconButton
            color="muted"
            icon={revealed ? EyeOff : Eye}
            label={`${revealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error ? (
        <AppText color="alarm" role="alert" variant="caption">
          {error}
        </AppText>
      ) : (
        Boolean(hint) && (
          <AppText color="muted" variant="caption">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
  },
  field: { gap: 6 },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  input: {
    flex: 1,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: 48,
    minWidth: 0,
    // The box shows the focus, so the browser's own ring is turned off.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 14,
  },
});
