import BellRing from 'lucide-react-native/icons/bell-ring';

import { ActionButton } from '@/components/atoms';
import { useRuntime } from '@/runtime/context';
import { toast } from '@/services/toast';
import { useAppSelector } from '@/store/hooks';
import { selectAlerting } from '@/store/reducers/inbox';

const reportFailure = () =>
  toast({
    kind: 'error',
    message: 'Alerts will show only inside the app.',
    title: 'This device refused the notification',
  });

export default function TestAlertButton() {
  const { alerts } = useRuntime();
  const alerting = useAppSelector(selectAlerting);
  return (
    <ActionButton
      disabled={alerting?.permission !== 'granted'}
      icon={BellRing}
      label="Raise a test alert"
      onPress={() => alerts.raiseTest().catch(reportFailure)}
      variant="secondary"
    />
  );
}
