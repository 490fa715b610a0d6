import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getVisitBadge } from './getVisitBadge';
import { joinCaption } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../navigation/types';
import type { HistoryItem } from '../../services/visit/history';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

/** Memoized, because each commit of a sync run queries the whole list again. */
export const HistoryRow = memo(function HistoryRow({
  id,
  kind,
  state,
  closedAt,
  venueName,
  machineCount,
  paidCents,
}: HistoryItem) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const navigation = useRootNavigation();
  const badge = getVisitBadge(t, state);
  const amount = formatMoney(paidCents);
  const description =
    kind === 'service' ? t('serviceStop.name') : t('machine.count', { count: machineCount });

  return (
    <ListRow
      title={venueName}
      subtitle={joinCaption(formatDate(closedAt, 'time'), description)}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="row" tone={state === 'voided' ? 'secondary' : 'text'}>
            {amount}
          </AppText>
          <Badge {...badge} />
        </View>
      }
      stateLabel={`${amount}, ${badge.label}`}
      onPress={() => navigation.navigate('Receipt', { visitId: id })}
    />
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
