import { addBusinessDates, getBusinessDate } from '@cocuyo/core';
import { periodSchema } from '@cocuyo/core/schemas';
import { ActionIcon, Button, Group, TextInput } from '@mantine/core';
import { IconChevronLeft, IconChevronRight } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslator } from '../locales/useTranslator';

interface NightPickerProps {
  businessDate: string;
  onChange: (businessDate: string) => void;
}

export function NightPicker({ businessDate, onChange }: NightPickerProps): ReactNode {
  const { t } = useTranslator();
  const tonight = getBusinessDate(new Date());
  // While a year is being typed, the field holds dates such as 0002-01-08.
  const [incompleteDate, setIncompleteDate] = useState<string | null>(null);

  function changeDate(date: string): void {
    const isValid = periodSchema.shape.from.safeParse(date).success;
    setIncompleteDate(isValid ? null : date);
    if (isValid) {
      onChange(date);
    }
  }

  return (
    <Group gap={6} maw={420}>
      <ActionIcon
        variant="default"
        size={44}
        radius="xl"
        aria-label={t('period.previousNight')}
        onClick={() => onChange(addBusinessDates(businessDate, -1))}
      >
        <IconChevronLeft />
      </ActionIcon>
      <TextInput
        type="date"
        flex={1}
        miw={150}
        aria-label={t('period.night')}
        value={incompleteDate ?? businessDate}
        onChange={({ target }) => changeDate(target.value)}
        onBlur={() => setIncompleteDate(null)}
      />
      <ActionIcon
        variant="default"
        size={44}
        radius="xl"
        aria-label={t('period.nextNight')}
        onClick={() => onChange(addBusinessDates(businessDate, 1))}
      >
        <IconChevronRight />
      </ActionIcon>
      {businessDate !== tonight && (
        <Button variant="default" px="sm" onClick={() => onChange(tonight)}>
          {t('period.tonight')}
        </Button>
      )}
    </Group>
  );
}
