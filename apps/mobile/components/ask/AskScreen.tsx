import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppSelector, useTranslation } from '../../hooks';
import { AreaChip } from '../explore/AreaChip';
import { ChipRow, DetailHeader, FormScreen, Group, ListRow, SearchField, Section } from '../ui';
import { AskResults } from './AskResults';

const EXAMPLES = [
  { name: 'salsa', icon: 'music' },
  { name: 'rooftop', icon: 'glass-cocktail' },
  { name: 'beer', icon: 'glass-mug-variant' },
  { name: 'tonight', icon: 'weather-night' },
  { name: 'dinner', icon: 'silverware-fork-knife' },
] as const;

export function AskScreen(): ReactNode {
  const { t } = useTranslation();
  const city = useAppSelector((state) => state.preferences.area?.city);
  const [text, setText] = useState('');
  const [question, setQuestion] = useState('');

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === '') setQuestion('');
  }

  function submitQuestion(nextText: string): void {
    Keyboard.dismiss();
    setText(nextText);
    setQuestion(nextText.trim());
  }

  return (
    <FormScreen header={<DetailHeader title={t('ask.title')} />}>
      <SearchField
        autoFocus
        label={t('ask.placeholder')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitQuestion(text)}
      />
      {city && (
        <ChipRow>
          <AreaChip areaName={city} />
        </ChipRow>
      )}
      {question ? (
        <AskResults question={question} city={city} />
      ) : (
        <Section title={t('ask.examplesTitle')}>
          <Group>
            {EXAMPLES.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`ask.examples.${name}`)}
                onPress={() => submitQuestion(t(`ask.examples.${name}`))}
              />
            ))}
          </Group>
        </Section>
      )}
    </FormScreen>
  );
}
