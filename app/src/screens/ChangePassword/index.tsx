import type { RouteScreenProps } from '@/navigation/routes';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/assets/theme';
import { ActionButton, AppText, Card } from '@/components/atoms';
import { FormField, InlineNotice, LabelledField } from '@/components/molecules';
import { ScreenFrame } from '@/components/templates';
import { usePasswordChange } from '@/hooks/session/usePasswordChange';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/reducers/session';

import { help } from './help';

export default function ChangePasswordScreen({
  navigation,
}: RouteScreenProps<'ChangePassword'>) {
  const user = useAppSelector(selectUser);
  const { busy, form, problem, submit } = usePasswordChange(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const { control, setFocus } = form;

  return (
    <ScreenFrame help={help} onBack={navigation.goBack} title="Change password">
      <Card style={styles.fields}>
        {/* A password manager needs this to know which entry to update. */}
        <LabelledField
          autoComplete="username"
          editable={false}
          label="Account"
          value={user?.email ?? ''}
        />
        <FormField
          autoComplete="current-password"
          control={control}
          enterKeyHint="next"
          label="Current password"
          name="currentPassword"
          onSubmitEditing={() => setFocus('newPassword')}
          secret
          submitBehavior="submit"
        />
        <FormField
          autoComplete="new-password"
          control={control}
          enterKeyHint="next"
          hint="At least 8 characters"
          label="New password"
          name="newPassword"
          onSubmitEditing={() => setFocus('repeated')}
          secret
          submitBehavior="submit"
        />
        <FormField
          autoComplete="new-password"
          control={control}
          enterKeyHint="go"
          label="New password again"
          name="repeated"
          onSubmitEditing={submit}
          secret
        />
      </Card>
      {problem && (
        <InlineNotice icon={CircleAlert} title={problem} tone="alarm" />
      )}
      <ActionButton busy={busy} label="Save password" onPress={submit} />
      <AppText centered color="muted" variant="detail">
        Your other devices will be signed out.
      </AppText>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.gutter } });
