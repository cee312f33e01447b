import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { InlineNotice } from '@/components/molecules';
import { useAlertAdvice } from '@/hooks/alerts/useAlertAdvice';

export default function BackgroundAlertsNotice() {
  return useAlertAdvice().map(({ good, ...advice }) => (
    <InlineNotice
      {...advice}
      icon={good ? BellRing : BellOff}
      key={advice.title}
      tone={good ? 'primary' : 'fault'}
    />
  ));
}
