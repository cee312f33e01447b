import type { PromptProps } from './types';

import { STATE_LOOKS } from '@/utils/alarmWords';

import ChoicePrompt from './ChoicePrompt';
import LevelButtons from './LevelButtons';

export default function LevelPrompt(props: PromptProps) {
  const { arming, blocked, site } = props;
  return (
    <ChoicePrompt
      icon={STATE_LOOKS.partSet.icon}
      message={blocked ?? 'Each level leaves out its own zones.'}
      onClose={arming.dismiss}
      title={`Part set ${site.name}`}
      tone="partSet"
    >
      <LevelButtons {...props} />
    </ChoicePrompt>
  );
}
