import type { AskResult } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppDispatch, useTranslation } from '../../hooks';
import { capitalizeText, type Translator } from '../../locales';
import { useAskQuestionQuery } from '../../store/exploreApi';
import { preferencesChanged } from '../../store/preferencesSlice';
import { TurnOnLocationRow } from '../explore/TurnOnLocationRow';
import { useLocation } from '../explore/useLocation';
import { Badge, EmptyState, type IconName, QueryFallback } from '../ui';
import { VenueRow, VenueRowSkeleton } from '../venues/VenueRow';

const REASON_ICONS: Record<AskResult['reasonCode'], IconName> = {
  name: 'storefront-outline',
  tag: 'tag-outline',
  event: 'calendar-star',
  description: 'format-quote-open',
  area: 'map-marker-outline',
  category: 'tag-outline',
  nearby: 'near-me',
  open_now: 'clock-outline',
  open_tonight: 'weather-night',
};

function translateReason({ venue, reason, reasonCode }: AskResult, t: Translator['t']): string {
  switch (reasonCode) {
    case 'tag':
    case 'event':
    case 'area':
      return capitalizeText(reason);
    case 'category':
      return t(`venues.categories.${venue.category}`);
    default:
      return t(`ask.reasons.${reasonCode}`, { text: reason });
  }
}

interface AskResultsProps {
  question: string;
  city: string | undefined;
}

export function AskResults({ question, city }: AskResultsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { coordinates, isLocating } = useLocation();
  const query = useAskQuestionQuery({ text: question, city, ...coordinates }, { skip: isLocating });
  const response = query.currentData;

  const clearCityAction = {
    label: t('ask.searchEverywhere'),
    onPress: () => dispatch(preferencesChanged({ area: null })),
  };

  return (
    <>
      {!response && <QueryFallback queries={[query]} skeleton={<VenueRowSkeleton />} />}
      {response?.needsLocation && response.items.length > 0 && <TurnOnLocationRow />}
      {response?.items.length === 0 && (
        <EmptyState
          illustration="search"
          title={t('ask.noMatch')}
          message={t('ask.noMatchHint')}
          action={city ? clearCityAction : undefined}
        />
      )}
      {response?.items.map((result) => (
        <VenueRow
          key={result.venue.id}
          venue={result.venue}
          origin={coordinates}
          onPress={() => router.navigate(`/venues/${result.venue.id}`)}
          badge={
            <Badge
              tone="accent"
              icon={REASON_ICONS[result.reasonCode]}
              label={translateReason(result, t)}
            />
          }
        />
      ))}
    </>
  );
}
