import { TapShield } from '@/components/atoms';
import { useBanners } from '@/components/organisms/StatusBanners/useBanners';

/** Raised afresh as a banner comes or goes, which moves the next button under the finger. */
export default function CommandShield() {
  const { alarms, cutOff } = useBanners();
  return <TapShield key={`${alarms.length > 0} ${cutOff}`} />;
}
