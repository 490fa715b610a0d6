import { useIsFocused } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncNowButton } from './SyncNowButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime, useSyncState } from '../../hooks/useRuntime';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Stat } from '../ui/Stat';

const TILES = {
  signedOut: { icon: 'cloud-offline', tone: 'warning' },
  pending: { icon: 'cloud-upload', tone: 'warning' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
  complete: { icon: 'cloud-done', tone: 'success' },
} as const;

export function SyncStatusCard({
  pendingCount,
  rejectedCount,
}: {
  pendingCount: number;
  rejectedCount: number;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { adapters } = useRuntime();
  const { blocker } = useSyncStatus();
  const lastSyncAt = useSyncState((state) => state.lastSyncAt);
  const networkType = useSyncState((state) => state.networkType);

  function getSummary(): keyof typeof TILES {
    if (blocker === 'signedOut') return 'signedOut';
    if (pendingCount > 0) return 'pending';
    return rejectedCount > 0 ? 'rejected' : 'complete';
  }

  function describeLastSync(): string {
    if (!lastSyncAt) return t('sync.never');
    const time = formatDate(lastSyncAt, 'time');
    return isSameDay(lastSyncAt, adapters.getCurrentTime())
      ? time
      : `${formatDate(lastSyncAt, 'day')}, ${time}`;
  }

  const summary = getSummary();
  const heading = t('sync.pendingCount', { count: pendingCount });
  useAnnouncement(useIsFocused() ? heading : null);
  return (
    <Card style={styles.card}>
      <IconTile {...TILES[summary]} size="large" />
      <View>
        <AppText role="heading" variant="figure" align="center">
          {heading}
        </AppText>
        <AppText tone="secondary" align="center">
          {t(`sync.summary.${summary}`)}
        </AppText>
      </View>
      <Divider />
      <View style={styles.stats}>
        <View style={styles.stat}>
          <Stat label={t('sync.lastSync')} value={describeLastSync()} align="center" />
        </View>
        <View style={styles.stat}>
          <Stat
            label={t('sync.network')}
            value={t(`sync.networkType.${networkType ?? 'none'}`)}
            align="center"
          />
        </View>
      </View>
      <SyncNowButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  stats: { flexDirection: 'row', gap: spacing.sm },
  stat: { flex: 1 },
});
