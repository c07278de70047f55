import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks';
import { Button, CheckboxField, Group, Row } from '../ui';
import { useOpenLegalPage } from './useOpenLegalPage';

/** The `acceptedTerms` field of a `Form`, with links to what it accepts. */
export function ConsentField(): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Group>
      <CheckboxField name="acceptedTerms" label={t('auth.terms')} />
      <Row style={styles.links}>
        <Button
          variant="text"
          size="compact"
          label={t('profile.dataPolicy')}
          onPress={() => openLegalPage('dataPolicyUrl')}
        />
        <Button
          variant="text"
          size="compact"
          label={t('profile.terms')}
          onPress={() => openLegalPage('termsUrl')}
        />
      </Row>
    </Group>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'space-evenly', gap: 0 },
});
