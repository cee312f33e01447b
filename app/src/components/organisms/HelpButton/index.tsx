import type { Help } from '../HelpDialog';

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';

import { IconButton } from '@/components/atoms';

import HelpDialog from '../HelpDialog';

type Props = { help: Help };

export default function HelpButton({ help }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        color="muted"
        icon={CircleQuestionMark}
        label="Help"
        onPress={() => setOpen(true)}
      />
      <HelpDialog help={help} onClose={() => setOpen(false)} visible={open} />
    </>
  );
}
