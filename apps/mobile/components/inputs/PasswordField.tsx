import { type ReactNode, useState } from 'react';
import { useTranslation } from '../../hooks';
import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps extends Omit<TextFieldProps, 'icon'> {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField(props: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
