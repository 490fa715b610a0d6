import { useTranslation } from 'react-i18next';

import type { VenueFilter } from '../../domain/venue';
import { Button } from '../ui/Button';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';

interface NoMatchingVenuesProps {
  filter: VenueFilter;
  query: string;
  onShowAll: () => void;
}

export function NoMatchingVenues({ filter, query, onShowAll }: NoMatchingVenuesProps) {
  const { t } = useTranslation();
  const noResults = { icon: 'search', title: t('venues.noResults.title') } as const;
  if (filter === 'all')
    return <EmptyState {...noResults} message={t('venues.noResults.message', { query })} />;

  const content: EmptyStateProps = query
    ? {
        ...noResults,
        message: t('venues.filter.noResults', { query, filter: t(`venues.filter.options.${filter}`) }),
      }
    : {
        icon: 'checkmark',
        tone: 'success',
        title: t(`venues.filter.empty.${filter}.title`),
        message: t(`venues.filter.empty.${filter}.message`),
      };
  return (
    <EmptyState {...content}>
      <Button
        label={t(query ? 'venues.filter.searchAll' : 'venues.filter.showAll')}
        size="medium"
        variant="secondary"
        onPress={onShowAll}
      />
    </EmptyState>
  );
}
