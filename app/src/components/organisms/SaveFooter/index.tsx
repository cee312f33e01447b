import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ActionButton } from '@/components/atoms';
import { InlineNotice } from '@/components/molecules';
import { useReachability } from '@/hooks/connection/useReachability';

type Props = {
  busy: boolean;
  label: string;
  problem?: string;
  submit: () => void;
};

/** The foot of a form that saves to the relay, where the keyboard cannot hide a failure. */
export default function SaveFooter({ busy, label, problem, submit }: Props) {
  const offline = useReachability() !== 'live';

  return (
    <>
      {problem && (
        <InlineNotice
          icon={TriangleAlert}
          message={problem}
          title="Not saved"
          tone="alarm"
        />
      )}
      <ActionButton
        busy={busy}
        disabled={offline}
        label={label}
        onPress={submit}
      />
    </>
  );
}
