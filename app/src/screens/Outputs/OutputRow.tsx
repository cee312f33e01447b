import type { Output } from '@remote-alarm/protocol';

import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';

import { ToggleSwitch } from '@/components/atoms';
import { FeedRow } from '@/components/molecules';
import { useOutputSwitch } from '@/hooks/outputs/useOutputSwitch';

type Props = { blocked: boolean; output: Output };

export default function OutputRow({ blocked, output }: Props) {
  const { asked, switchTo } = useOutputSwitch(output);
  const pending = asked !== undefined;
  const reported = output.on ? 'On' : 'Off';
  const switching = `Switching ${asked ? 'on' : 'off'}…`;

  return (
    <FeedRow
      detail={pending ? switching : `Output ${output.number} · ${reported}`}
      icon={output.on ? Power : PowerOff}
      title={output.name}
      tone={output.on && !blocked ? 'primary' : 'offline'}
      trailing={
        <ToggleSwitch
          disabled={blocked}
          label={output.name}
          onChange={switchTo}
          pending={pending}
          value={output.on}
        />
      }
    />
  );
}
