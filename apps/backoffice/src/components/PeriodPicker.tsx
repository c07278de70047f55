import { addBusinessDates, getBusinessDate, MAX_PERIOD_DAYS, type Period } from '@cocuyo/core';
import { periodSchema } from '@cocuyo/core/schemas';
import { Group, Input, NativeSelect, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useTranslator } from '../locales/useTranslator';

const PRESETS = ['lastWeek', 'lastFourWeeks', 'thisMonth', 'previousMonth'] as const;

type Preset = (typeof PRESETS)[number];

export function getPresetPeriod(preset: Preset): Period {
  const tonight = getBusinessDate(new Date());
  const monthStart = `${tonight.slice(0, 7)}-01`;
  const previousMonthEnd = addBusinessDates(monthStart, -1);
  return {
    lastWeek: { from: addBusinessDates(tonight, -6), to: tonight },
    lastFourWeeks: { from: addBusinessDates(tonight, -27), to: tonight },
    thisMonth: { from: monthStart, to: tonight },
    previousMonth: { from: `${previousMonthEnd.slice(0, 7)}-01`, to: previousMonthEnd },
  }[preset];
}

interface PeriodPickerProps {
  initialPreset: Preset;
  /** Called only with a valid period. */
  onChange: (period: Period) => void;
}

export function PeriodPicker({ initialPreset, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslator();
  const [preset, setPreset] = useState<Preset | 'custom'>(initialPreset);
  const [draft, setDraft] = useState(() => getPresetPeriod(initialPreset));

  function changeDraft(period: Period, source: Preset | 'custom'): void {
    setPreset(source);
    setDraft(period);
    if (periodSchema.safeParse(period).success) {
      onChange(period);
    }
  }

  function selectPreset(selectedPreset: Preset): void {
    changeDraft(getPresetPeriod(selectedPreset), selectedPreset);
  }

  return (
    <div>
      <Group gap="xs">
        <NativeSelect
          label={t('period.label')}
          value={preset}
          data={[
            ...PRESETS.map((value) => ({ value, label: t(`period.${value}`) })),
            { value: 'custom', label: t('period.custom'), disabled: true },
          ]}
          onChange={({ target }) => selectPreset(target.value as Preset)}
        />
        {(['from', 'to'] as const).map((bound) => (
          <TextInput
            key={bound}
            type="date"
            label={t(`period.${bound}`)}
            value={draft[bound]}
            onChange={({ target }) => changeDraft({ ...draft, [bound]: target.value }, 'custom')}
          />
        ))}
      </Group>
      {!periodSchema.safeParse(draft).success && (
        <Input.Error mt={6} role="alert">
          {t('period.invalid', { limit: MAX_PERIOD_DAYS })}
        </Input.Error>
      )}
    </div>
  );
}
