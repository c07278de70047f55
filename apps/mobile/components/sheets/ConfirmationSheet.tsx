import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { useTranslation } from '../../hooks';
import { Button, type ButtonProps } from '../buttons/Button';
import { Column } from '../layout/Flex';
import { Text } from '../typography/Text';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'primary' | 'destructive';
  /** Called as the sheet closes. */
  onConfirm: () => void;
}

/** Ignores a second press, because a sheet still receives touches while it animates out. */
function SingleUseButton({ onPress, ...props }: ButtonProps): ReactNode {
  const wasPressedRef = useRef(false);

  function handlePress(): void {
    if (wasPressedRef.current) return;
    wasPressedRef.current = true;
    onPress();
  }

  return <Button {...props} onPress={handlePress} />;
}

/** `children` appear between the message and the buttons. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  variant,
  onConfirm,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmationSheetProps>): ReactNode {
  const { t } = useTranslation();

  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {children}
      <Column gap="small">
        <SingleUseButton label={confirmLabel} variant={variant} onPress={handleConfirm} />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={sheetProps.onClose}
        />
      </Column>
    </Sheet>
  );
}
