import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VisitsEmptyState } from './VisitsEmptyState';
import { useSession } from '../../hooks/useRuntime';
import { DayReportLink } from '../dayReport/DayReportLink';
import { CardList } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

/** Today's section of the history before its first receipt, which is when the opening float is entered. */
export function EmptyTodaySection({ hasVisits }: { hasVisits: boolean }) {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <View>
      {session && (
        <SectionHeader title={t('visits.today')}>
          <DayReportLink />
        </SectionHeader>
      )}
      {hasVisits ? (
        <CardList>
          <ListRow
            title={t('visits.emptyToday.title')}
            subtitle={t('visits.emptyToday.message')}
            leading={<IconTile icon="receipt" tone="secondary" />}
          />
        </CardList>
      ) : (
        <VisitsEmptyState />
      )}
    </View>
  );
}
