import type { ComponentProps } from 'react';

import { ActionButton } from '@/components/atoms';

import Dialog from '../Dialog';

type Props = Omit<ComponentProps<typeof Dialog>, 'actions' | 'onClose'> & {
  busy?: boolean;
  cancelLabel?: string;
  confirmDisabled?: boolean;
  confirmLabel: string;
  danger?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
};

export default function ConfirmDialog({
  busy,
  cancelLabel = 'Cancel',
  confirmDisabled,
  confirmLabel,
  danger,
  onCancel,
  onConfirm,
  ...rest
}: Props) {
  return (
    <Dialog
      tone={danger ? 'alarm' : 'primary'}
      {...rest}
      actions={
        <>
          <ActionButton
            busy={busy}
            disabled={confirmDisabled}
            label={confirmLabel}
            onPress={onConfirm}
            variant={danger ? 'danger' : 'primary'}
          />
          <ActionButton
            label={cancelLabel}
            onPress={onCancel}
            variant="secondary"
          />
        </>
      }
      onClose={onCancel}
    />
  );
}
