import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { MenuRow } from '@/components/molecules';
import { ConfirmDialog } from '@/components/organisms';
import { useRuntime } from '@/runtime/context';

export default function SignOutRow() {
  const { session } = useRuntime();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <MenuRow
        danger
        icon={LogOut}
        label="Sign out"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        confirmLabel="Yes, sign out"
        danger
        icon={LogOut}
        message="This device will stop getting alerts and forget your saved codes. Your alarms stay as they are."
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          void session.signOut();
        }}
        title="Sign out?"
        visible={asking}
      />
    </>
  );
}
