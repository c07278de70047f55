import { useField } from 'formik';
import type { ReactNode } from 'react';
import { Touchable } from '../buttons/Touchable';
import { Fill } from '../layout/Flex';
import { Icon } from '../typography/Icon';
import { Text } from '../typography/Text';
import { FieldError } from './FieldError';
import { fieldStyles } from './TextField';

export function CheckboxField({ name, label }: { name: string; label: string }): ReactNode {
  const [{ value: isChecked }, , { setValue }] = useField<boolean>(name);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => setValue(!isChecked)}
      style={fieldStyles.field}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'accent' : 'icon'}
        size={24}
      />
      <Fill>
        <Text variant="secondary">{label}</Text>
        <FieldError name={name} />
      </Fill>
    </Touchable>
  );
}
