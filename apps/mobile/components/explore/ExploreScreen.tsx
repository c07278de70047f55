import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useServices, useTranslation } from '../../hooks';
import { IconButton, LargeTitleHeader } from '../ui';
import { ExploreList } from './ExploreList';
import { ExploreMap } from './ExploreMap';
import { useExploreFilters } from './useExploreFilters';
import { useLocation } from './useLocation';

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const { maps } = useServices();
  const filters = useExploreFilters(useLocation().coordinates);
  const [isMapShown, setIsMapShown] = useState(false);

  const actions = (
    <>
      <IconButton
        icon="magnify"
        accessibilityLabel={t('ask.title')}
        onPress={() => router.navigate('/ask')}
      />
      {maps.isAvailable() && (
        <IconButton
          icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
          accessibilityLabel={t(isMapShown ? 'explore.showList' : 'explore.showMap')}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      )}
    </>
  );
  const header = <LargeTitleHeader title={t('explore.title')} actions={actions} />;

  return isMapShown ? (
    <ExploreMap header={header} filters={filters} />
  ) : (
    <ExploreList header={header} filters={filters} />
  );
}
