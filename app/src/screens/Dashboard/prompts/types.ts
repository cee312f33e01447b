import type { Site } from '@remote-alarm/protocol';
import type { Arming } from '@/hooks/arming/useArming';

export interface PromptProps {
  arming: Arming;
  /** Why nothing can be sent. A prompt stays open meanwhile, with its commands disabled. */
  blocked?: string;
  site: Site;
}
