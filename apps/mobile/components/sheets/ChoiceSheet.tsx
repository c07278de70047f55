import type { ReactNode } from 'react';
import { Touchable } from '../buttons/Touchable';
import { rowStyles } from '../cards/ListRow';
import { Group } from '../cards/Panel';
import type { Option } from '../inputs/option';
import { Fill } from '../layout/Flex';
import { Icon } from '../typography/Icon';
import { Text } from '../typography/Text';
import { Sheet, type SheetProps } from './Sheet';

interface ChoiceSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactNode {
  function selectValue(nextValue: Value): void {
    sheetProps.onClose();
    onChange(nextValue);
  }

  return (
    <Sheet {...sheetProps}>
      <Group role="radiogroup">
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectValue(option.value)}
            style={rowStyles.row}
          >
            <Fill>
              <Text>{option.label}</Text>
            </Fill>
            {option.value === value && <Icon name="check" color="accent" />}
          </Touchable>
        ))}
      </Group>
    </Sheet>
  );
}
