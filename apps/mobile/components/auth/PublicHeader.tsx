import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { LanguageSheet } from '../profile/LanguageSheet';
import { Button, Row } from '../ui';
import { BrandMark } from './BrandMark';

/** The brand and a language picker, for people who cannot reach Profile yet. */
export function PublicHeader(): ReactNode {
  const { t, language } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Row style={styles.header}>
      <BrandMark />
      <Button
        variant="secondary"
        size="compact"
        icon="web"
        label={t(`profile.languages.${language}`)}
        onPress={() => setIsChoosing(true)}
      />
      <LanguageSheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
});
