import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '../../hooks';
import { useAmountCop } from '../ui';
import { PayButton, type PayButtonProps } from './PayButton';

/** Submits a form that has an `AmountField`. `label` is a verb, which the typed amount follows. */
export function AmountPayButton({ label, ...props }: Omit<PayButtonProps, 'onPress'>): ReactNode {
  const { formatCop } = useTranslation();
  const { submitForm } = useFormikContext();
  const amountCop = useAmountCop();

  function handlePress(): void {
    Keyboard.dismiss();
    void submitForm();
  }

  return (
    <PayButton
      {...props}
      label={amountCop > 0 ? `${label} ${formatCop(amountCop)}` : label}
      onPress={handlePress}
    />
  );
}
