import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { ActionButton } from '@/components/atoms';
import { FormField, InlineNotice } from '@/components/molecules';
import { useBiometricName } from '@/hooks/session/useBiometricName';
import { useSignInForm } from '@/hooks/session/useSignInForm';
import { useRuntime } from '@/runtime/context';
import { useAppSelector } from '@/store/hooks';
import { selectBiometricsOn, selectGate } from '@/store/reducers/session';
import { mayRead } from '@/store/reducers/session/gate';

import OtherWay from './OtherWay';
import { PASSWORD_REASONS } from './reasons';
import StepHeading from './StepHeading';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export default function PasswordStep() {
  const { session } = useRuntime();
  const gate = useAppSelector(selectGate);
  const biometricsOn = useAppSelector(selectBiometricsOn);
  const { icon, name } = useBiometricName();
  const { asksForRelay, busy, form, problem, submit } = useSignInForm();
  const { control, setFocus } = form;
  const known = gate.phase === 'password';
  const reason = gate.reason === 'failed' ? undefined : gate.reason;

  return (
    <>
      <StepHeading
        message={
          reason ? undefined : 'Set and unset your alarms from anywhere.'
        }
        title={known ? 'Enter your password' : 'Welcome'}
      />
      {reason && <InlineNotice {...PASSWORD_REASONS[reason]} tone="fault" />}
      {asksForRelay && (
        <FormField
          {...VERBATIM}
          autoComplete="off"
          control={control}
          enterKeyHint="next"
          inputMode="url"
          label="Relay address"
          name="relayUrl"
          onSubmitEditing={() => setFocus('email')}
          placeholder="alarm.example.com"
          submitBehavior="submit"
          textContentType="URL"
        />
      )}
      <FormField
        {...VERBATIM}
        autoComplete="username"
        control={control}
        enterKeyHint="next"
        inputMode="email"
        label="Email"
        name="email"
        onSubmitEditing={() => setFocus('password')}
        submitBehavior="submit"
      />
      <FormField
        autoComplete="current-password"
        autoFocus={known}
        control={control}
        enterKeyHint="go"
        label="Password"
        name="password"
        onSubmitEditing={submit}
        secret
      />
      {problem && (
        <InlineNotice icon={CircleAlert} title={problem} tone="alarm" />
      )}
      <ActionButton busy={busy} label="Sign in" onPress={submit} />
      {biometricsOn && mayRead(gate) && reason !== 'notEnrolled' && (
        <OtherWay
          disabled={busy}
          icon={icon}
          label={`Unlock with ${name}`}
          onPress={session.unlock}
        />
      )}
    </>
  );
}
