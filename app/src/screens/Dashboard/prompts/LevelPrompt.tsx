import type { PromptProps } from './types';

import { ActionButton } from '@/components/atoms';
import { Dialog } from '@/components/organisms';
import { STATE_LOOKS } from '@/utils/alarmWords';

import LevelButtons from './LevelButtons';

export default function LevelPrompt(props: PromptProps) {
  const { arming, blocked, site } = props;
  return (
    <Dialog
      actions={
        <ActionButton label="Cancel" onPress={arming.dismiss} variant="quiet" />
      }
      icon={STATE_LOOKS.partSet.icon}
      message={blocked ?? 'Each level leaves out its own zones.'}
      onClose={arming.dismiss}
      title={`Part set ${site.name}`}
      tone="partSet"
    >
      <LevelButtons {...props} />
    </Dialog>
  );
}
