import type { OpeningHours } from '@cocuyo/core';
import { ActionIcon, CloseButton, Group, Input, Stack, Text, TextInput } from '@mantine/core';
import { IconPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslator } from '../../locales/useTranslator';

const WEEKDAYS = [
  { day: 1, name: 'monday' },
  { day: 2, name: 'tuesday' },
  { day: 3, name: 'wednesday' },
  { day: 4, name: 'thursday' },
  { day: 5, name: 'friday' },
  { day: 6, name: 'saturday' },
  { day: 0, name: 'sunday' },
] as const;

const DEFAULT_SHIFT = { open: '20:00', close: '03:00' };

interface HoursInputProps {
  value?: OpeningHours[];
  error?: ReactNode;
  onChange: (hours: OpeningHours[]) => void;
}

export function HoursInput({ value: hours = [], error, onChange }: HoursInputProps): ReactNode {
  const { t } = useTranslator();

  function renderShift(shift: OpeningHours): ReactNode {
    const index = hours.indexOf(shift);
    return (
      <Group key={index} gap={6} wrap="nowrap">
        {(['open', 'close'] as const).map((bound) => (
          <TextInput
            key={bound}
            type="time"
            miw={0}
            aria-label={t(`hours.${bound}`)}
            value={shift[bound]}
            error={Boolean(error) && shift[bound] === ''}
            onChange={({ target }) =>
              onChange(hours.with(index, { ...shift, [bound]: target.value }))
            }
          />
        ))}
        <CloseButton
          size={44}
          iconSize={20}
          aria-label={t('hours.removeShift')}
          onClick={() => onChange(hours.toSpliced(index, 1))}
        />
      </Group>
    );
  }

  return (
    <Stack gap="xs">
      {WEEKDAYS.map(({ day, name }) => {
        const shifts = hours.filter((shift) => shift.day === day);
        const dayName = t(`hours.weekdays.${name}`);
        return (
          <Group key={day} role="group" aria-label={dayName} align="flex-start" gap="xs">
            <Group w={160} gap="sm">
              <ActionIcon
                variant="default"
                size={44}
                radius="xl"
                aria-label={t('hours.addShift')}
                // A new shift copies the last one, since most venues keep the same hours all week.
                onClick={() => onChange([...hours, { ...(hours.at(-1) ?? DEFAULT_SHIFT), day }])}
              >
                <IconPlus size={18} />
              </ActionIcon>
              <Text fw={500}>{dayName}</Text>
            </Group>
            <Stack gap="xs" mih={44} miw={0} justify="center">
              {shifts.length > 0 ? (
                shifts.map(renderShift)
              ) : (
                <Text c="dimmed">{t('hours.closed')}</Text>
              )}
            </Stack>
          </Group>
        );
      })}
      {error && <Input.Error>{error}</Input.Error>}
    </Stack>
  );
}
