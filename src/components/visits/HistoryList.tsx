import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, type SectionListProps, StyleSheet, View } from 'react-native';

import { HistoryRow } from './HistoryRow';
import { useFormatter } from '../../hooks/useFormatter';
import type { HistoryDay, HistoryItem } from '../../services/visit/history';
import { spacing } from '../../theme';
import { CardSegment } from '../ui/Card';
import { SCREEN_CONTENT_STYLE } from '../ui/ScreenBody';
import { SectionHeader } from '../ui/SectionHeader';

interface HistoryListProps extends Pick<SectionListProps<HistoryItem>, 'onEndReached' | 'refreshControl'> {
  days: HistoryDay[];
  today: Date;
  /** A control at the end of today's header. */
  todayAction: ReactNode;
  /** Scrolls with the list, above its first day. */
  children: ReactNode;
}

export function HistoryList({ days, today, todayAction, children, ...listProps }: HistoryListProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  function describeDay(day: Date): string {
    const ageInDays = differenceInCalendarDays(today, day);
    if (ageInDays === 0) return t('visits.today');
    if (ageInDays === 1) return t('visits.yesterday');
    return formatDate(day, isSameYear(day, today) ? 'weekday' : 'date');
  }

  return (
    <SectionList
      sections={days.map(({ day, items }) => ({ key: day.toISOString(), day, data: items }))}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => {
        const action = isSameDay(section.day, today) && todayAction;
        return (
          <View style={!action && styles.dayHeader}>
            <SectionHeader title={describeDay(section.day)}>{action}</SectionHeader>
          </View>
        );
      }}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} rowCount={section.data.length}>
          <HistoryRow {...item} />
        </CardSegment>
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  dayHeader: { paddingVertical: spacing.md },
});
