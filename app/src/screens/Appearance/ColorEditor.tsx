import type { CustomColors } from '@/assets/theme';

import { ActionButton, Card, SectionTitle } from '@/components/atoms';
import { LabelledField } from '@/components/molecules';
import { ThemeReset } from '@/components/organisms';
import DiscardGuard from '@/components/organisms/DiscardGuard';
import { useColorDraft } from '@/hooks/theme/useColorDraft';

import { ROLE_NAMES } from './colorRoles';
import ContrastWarning from './ContrastWarning';
import RolePicker from './RolePicker';
import ShadePicker from './ShadePicker';
import ThemePreview from './ThemePreview';

type Props = { saved: CustomColors };

export default function ColorEditor({ saved }: Props) {
  const draft = useColorDraft(saved);
  const { colors, role } = draft;

  return (
    <>
      <SectionTitle>Your colours</SectionTitle>
      <ThemePreview colors={colors} />
      <Card>
        <RolePicker chosen={role} colors={colors} onPick={draft.edit} />
        <ShadePicker chosen={colors[role]} onPick={draft.type} role={role} />
        <LabelledField
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          error={draft.error}
          label={`${ROLE_NAMES[role]} colour`}
          onBlur={draft.check}
          onChangeText={draft.type}
          returnKeyType="done"
          value={draft.text}
        />
      </Card>
      <ContrastWarning colors={colors} />
      <ActionButton label="Save colours" onPress={draft.save} />
      <ThemeReset />
      <DiscardGuard active={draft.changed} />
    </>
  );
}
