import type { PromptProps } from './types';

import AreaPrompt from './AreaPrompt';
import CodePrompt from './CodePrompt';
import LevelPrompt from './LevelPrompt';
import OpenZonesPrompt from './OpenZonesPrompt';

export default function ArmingPrompt(props: PromptProps) {
  const { question } = props.arming;
  switch (question?.type) {
    case 'area':
      return <AreaPrompt {...props} {...question} />;
    case 'code':
      return <CodePrompt {...props} {...question} />;
    case 'level':
      return <LevelPrompt {...props} />;
    case 'zones':
      return <OpenZonesPrompt {...props} {...question} />;
    default:
      return null;
  }
}
