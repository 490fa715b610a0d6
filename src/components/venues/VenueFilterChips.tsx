import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { VENUE_FILTERS, type VenueFilter } from '../../domain/venue';
import { spacing } from '../../theme';
import { ChipGroup, type ChipGroupProps } from '../ui/ChipGroup';

/** One line, which scrolls to the screen's edges when it does not fit. */
export function VenueFilterChips(props: Pick<ChipGroupProps<VenueFilter>, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const options = VENUE_FILTERS.map((value) => ({ value, label: t(`venues.filter.options.${value}`) }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup label={t('venues.filter.label')} options={options} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { paddingHorizontal: spacing.lg },
});
