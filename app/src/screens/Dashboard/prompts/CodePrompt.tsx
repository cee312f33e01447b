import type { TextInput } from 'react-native';
import type { CodeQuestion } from '@/hooks/arming/types';
import type { PromptProps } from './types';

import { userCodeSchema } from '@remote-alarm/protocol';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { AppText, ToggleSwitch } from '@/components/atoms';
import { LabelledField } from '@/components/molecules';
import { ConfirmDialog } from '@/components/organisms';
import { ACTION_NAMES } from '@/hooks/arming/types';
import { areaNames } from '@/utils/alarmWords';

type Props = CodeQuestion & PromptProps;

const SAVE_LABEL = 'Save the code on this device';

/** It has no icon, which leaves room for the keyboard on a small phone. */
export default function CodePrompt({
  action,
  arming,
  blocked,
  replacing,
  site,
}: Props) {
  const [typed, setTyped] = useState('');
  const [save, setSave] = useState(replacing);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const field = useRef<TextInput>(null);
  const name = ACTION_NAMES[action.kind];
  const scope = action.areaIds && `${areaNames(site, action.areaIds)} only.`;
  const why = replacing && 'The panel no longer accepts the saved code.';

  async function submit() {
    const code = userCodeSchema.safeParse(typed);
    setError(code.error?.issues[0]?.message);
    if (code.success && !busy && !blocked) {
      setBusy(true);
      if (await arming.submitCode(action, code.data, save)) {
        setTyped('');
        setError('The panel did not accept that code');
        field.current?.focus();
      }
      setBusy(false);
    }
  }

  return (
    <ConfirmDialog
      busy={busy}
      confirmDisabled={blocked !== undefined}
      confirmLabel={name}
      message={blocked ?? [scope, why].filter(Boolean).join(' ')}
      onCancel={arming.dismiss}
      onConfirm={submit}
      title={`${name} ${site.name}`}
    >
      <LabelledField
        autoComplete="off"
        autoFocus
        error={error}
        inputMode="numeric"
        label="User code"
        onChangeText={setTyped}
        onSubmitEditing={submit}
        ref={field}
        secret
        submitBehavior="submit"
        value={typed}
      />
      <View style={styles.offer}>
        <AppText style={styles.words} variant="bodySmall">
          {SAVE_LABEL}
        </AppText>
        <ToggleSwitch
          disabled={busy}
          label={SAVE_LABEL}
          onChange={setSave}
          value={save}
        />
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  offer: { alignItems: 'center', flexDirection: 'row', gap: SPACE.icon },
  words: { flex: 1 },
});
