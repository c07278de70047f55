import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useOpenLegalPage } from '../auth/useOpenLegalPage';
import { Group, Icon, ListRow } from '../ui';

export function LegalRows(): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const externalLinkIcon = <Icon name="open-in-new" size={18} color="secondaryText" />;
  return (
    <Group>
      <ListRow
        icon="shield-account-outline"
        title={t('profile.dataPolicy')}
        trailing={externalLinkIcon}
        onPress={() => openLegalPage('dataPolicyUrl')}
      />
      <ListRow
        icon="file-document-outline"
        title={t('profile.terms')}
        trailing={externalLinkIcon}
        onPress={() => openLegalPage('termsUrl')}
      />
    </Group>
  );
}
