import type { ComponentProps } from 'react';

import { ActionButton } from '@/components/atoms';
import { ChoiceGroup } from '@/components/molecules';
import Dialog from '@/components/organisms/Dialog';

type Props = {
  onChoose: (siteId: string) => void;
  onClose: () => void;
  options: ComponentProps<typeof ChoiceGroup<string>>['options'];
  value: string;
};

export default function SiteChooser({
  onChoose,
  onClose,
  options,
  value,
}: Props) {
  return (
    <Dialog
      actions={
        <ActionButton label="Cancel" onPress={onClose} variant="secondary" />
      }
      onClose={onClose}
      title="Choose a site"
    >
      <ChoiceGroup
        label="Site"
        onChange={(siteId) => {
          onChoose(siteId);
          onClose();
        }}
        options={options}
        value={value}
      />
    </Dialog>
  );
}
