import { Button, type ButtonProps, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Icon } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslator } from '../locales/useTranslator';

const VARIANT_PROPS = {
  primary: {},
  secondary: { variant: 'default' },
  danger: { variant: 'light', color: 'danger' },
} satisfies Record<string, ButtonProps>;

interface DialogButtonProps {
  label: string;
  /** The dialog's title; the default is `label`. */
  title?: string;
  icon?: Icon;
  variant?: keyof typeof VARIANT_PROPS;
  size?: 'md' | 'lg';
  /** The content is mounted only while the dialog is open, so a form starts afresh each time. */
  children: (closeDialog: () => void) => ReactNode;
}

export function DialogButton({
  label,
  title = label,
  icon: ButtonIcon,
  variant = 'secondary',
  size,
  children,
}: DialogButtonProps): ReactNode {
  const { t } = useTranslator();
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      <Button
        {...VARIANT_PROPS[variant]}
        leftSection={ButtonIcon && <ButtonIcon size={18} />}
        onClick={open}
      >
        {label}
      </Button>
      <Modal
        opened={isOpen}
        onClose={close}
        title={title}
        size={size}
        closeButtonProps={{ 'aria-label': t('common.close'), size: 'xl' }}
      >
        {children(close)}
      </Modal>
    </>
  );
}
