import { useField } from 'formik';
import { type ReactNode, useState } from 'react';
import { Touchable } from '../buttons/Touchable';
import { Fill } from '../layout/Flex';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Icon, type IconName } from '../typography/Icon';
import { Text } from '../typography/Text';
import { FieldError } from './FieldError';
import type { Option } from './option';
import { fieldStyles } from './TextField';

interface SelectFieldProps {
  name: string;
  label: string;
  icon: IconName;
  options: Option<string>[];
}

/** A Formik field for a `Group` that opens its options in a sheet. */
export function SelectField({ name, label, icon, options }: SelectFieldProps): ReactNode {
  const [{ value }, , { setValue }] = useField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueLabel}
        onPress={() => setIsOpen(true)}
        style={fieldStyles.field}
      >
        <Icon name={icon} />
        <Fill>
          <Text variant={valueLabel ? 'caption' : 'body'} color="secondaryText">
            {label}
          </Text>
          {valueLabel ? <Text>{valueLabel}</Text> : null}
          <FieldError name={name} />
        </Fill>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </>
  );
}
