import type { ReactNode } from 'react';
import { Confirmation, type ConfirmationProps } from './Confirmation';
import { DialogButton } from './DialogButton';

interface ConfirmButtonProps extends Omit<ConfirmationProps, 'confirmLabel' | 'onClose'> {
  label: string;
  title: string;
}

export function ConfirmButton({ label, title, ...confirmation }: ConfirmButtonProps): ReactNode {
  return (
    <DialogButton label={label} title={title}>
      {(closeDialog) => (
        <Confirmation {...confirmation} confirmLabel={label} onClose={closeDialog} />
      )}
    </DialogButton>
  );
}
