import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HandOverRow } from '../../components/dayReport/HandOverRow';
import { CardFlatList } from '../../components/ui/CardFlatList';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackScreen } from '../../components/ui/Screen';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { listPastDayReports } from '../../services/dayReport/loading';

export function HandOverListScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshControl = useSyncRefreshControl();
  const { limit, extendLimit } = usePageLimit();
  const reports = useQuery(listPastDayReports, limit);

  return (
    <StackScreen title={t('dayReport.history.title')}>
      <CardFlatList
        items={reports}
        getKey={({ id }) => id}
        renderRow={(report) => <HandOverRow report={report} />}
        onEndReached={() => extendLimit(reports.length)}
        refreshControl={refreshControl}
        ListEmptyComponent={
          <EmptyState
            icon="wallet-outline"
            title={t('dayReport.history.emptyTitle')}
            message={t('dayReport.history.emptyMessage')}
          />
        }
        footer={<View style={{ height: insets.bottom }} />}
      />
    </StackScreen>
  );
}
