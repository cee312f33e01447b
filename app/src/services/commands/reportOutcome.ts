import type { Outcome } from '@remote-alarm/protocol';

import { announce } from '@/services/announce';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

interface Wording {
  /** What was asked for, to go before "refused" or "timed out": "Full set". */
  action: string;
  /** What the panel did: "Porch light is on". */
  done: string;
  /** The screen shows this outcome by itself, so it is spoken and felt but gets no toast. */
  shown?: boolean;
}

const FEEL = {
  acked: 'success',
  refused: 'error',
  timeout: 'warning',
} as const;

/** Tells the user what became of a command: to the eye, the hand and the screen reader. */
export function reportOutcome(
  { message, status }: Pick<Outcome, 'message' | 'status'>,
  { action, done, shown }: Wording,
) {
  if (status === 'pending') {
    return;
  }
  const words = {
    acked: { message: undefined, title: done },
    refused: { message, title: `${action} refused` },
    timeout: {
      message: 'It is not known whether the panel acted. Check its state.',
      title: `${action} timed out`,
    },
  }[status];
  haptics[FEEL[status]]();
  if (shown) {
    announce([words.title, words.message].filter(Boolean).join('. '));
  } else {
    toast({ ...words, kind: FEEL[status] });
  }
}
