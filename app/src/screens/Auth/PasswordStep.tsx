import type { Gate } from '@/store/reducers/session/gate';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';

import { ActionButton } from '@/components/atoms';
import {
  CenteredHeading,
  FormField,
  InlineNotice,
} from '@/components/molecules';
import { thenFocus } from '@/hooks/session/thenFocus';
import { useBiometricName } from '@/hooks/session/useBiometricName';
import { useSignInForm } from '@/hooks/session/useSignInForm';
import { useBreakpoint } from '@/hooks/theme';
import { useRuntime } from '@/runtime/context';
import { useAppSelector } from '@/store/hooks';
import { selectBiometricsOn } from '@/store/reducers/session';
import { mayRead } from '@/store/reducers/session/gate';

import OtherWay from './OtherWay';
import { PASSWORD_REASONS } from './reasons';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export default function PasswordStep({ gate }: { gate: Gate }) {
  const { session } = useRuntime();
  const biometricsOn = useAppSelector(selectBiometricsOn);
  const { icon, name } = useBiometricName();
  const { asksForRelay, busy, changesAccount, form, problem, submit } =
    useSignInForm();
  const { control } = form;
  const known = gate.phase === 'password';
  // Out of the way of an owner who is at the door with the keyboard open.
  const [relayWanted, setRelayWanted] = useState(false);
  const relayTucked = known && !relayWanted && !form.formState.errors.relayUrl;
  const { isNarrow } = useBreakpoint();
  const reason = gate.reason === 'failed' ? undefined : gate.reason;

  return (
    <>
      <CenteredHeading
        message={
          reason || known || isNarrow
            ? undefined
            : 'Set and unset your alarms from anywhere.'
        }
        title={known ? 'Enter your password' : 'Welcome'}
      />
      {reason && <InlineNotice {...PASSWORD_REASONS[reason]} tone="fault" />}
      {asksForRelay && !relayTucked && (
        <FormField
          {...thenFocus(form, 'email')}
          {...VERBATIM}
          autoComplete="off"
          control={control}
          inputMode="url"
          label="Relay address"
          name="relayUrl"
          placeholder="alarm.example.com"
          textContentType="URL"
        />
      )}
      <FormField
        {...thenFocus(form, 'password')}
        {...VERBATIM}
        autoComplete="username"
        control={control}
        inputMode="email"
        label="Email"
        name="email"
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
      {changesAccount && (
        <InlineNotice
          message="Another account or relay erases this one’s saved codes from the device."
          title="Changing account"
          tone="fault"
        />
      )}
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
      {asksForRelay && relayTucked && (
        <OtherWay
          disabled={busy}
          label="Change relay"
          onPress={() => setRelayWanted(true)}
        />
      )}
    </>
  );
}
