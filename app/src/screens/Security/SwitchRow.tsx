import type { ComponentProps } from 'react';

import { ToggleSwitch } from '@/components/atoms';
import { MenuRow } from '@/components/molecules';

type Props = ComponentProps<typeof ToggleSwitch> &
  Pick<ComponentProps<typeof MenuRow>, 'detail' | 'icon'>;

export default function SwitchRow({ detail, icon, ...toggle }: Props) {
  return (
    <MenuRow
      detail={detail}
      icon={icon}
      label={toggle.label}
      trailing={<ToggleSwitch {...toggle} />}
    />
  );
}
