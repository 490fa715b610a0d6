import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncEntryRow } from '../../components/sync/SyncEntryRow';
import { SyncStatusCard } from '../../components/sync/SyncStatusCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { CardSegment } from '../../components/ui/Card';
import { TabScreen } from '../../components/ui/Screen';
import { SCREEN_CONTENT_STYLE } from '../../components/ui/ScreenBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { type SyncEntry, type SyncSection, useSyncList } from '../../hooks/useSyncList';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';

export function SyncScreen() {
  const { t } = useTranslation();
  const {
    pendingCount,
    rejectedCount,
    sections,
    otherUsers,
    otherUsersDayReports,
    openEntry,
    dismissLostPhotos,
  } = useSyncList();
  const { formatDate } = useFormatter();
  const { lastError } = useSyncStatus();
  const refreshControl = useSyncRefreshControl();

  return (
    <TabScreen title={t('sync.title')}>
      <SectionList<SyncEntry, SyncSection>
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            <SyncStatusCard pendingCount={pendingCount} rejectedCount={rejectedCount} />
            {lastError && (
              <Banner
                tone="danger"
                icon="alert-circle"
                title={t('sync.runFailed')}
                message={t(`sync.error.${lastError}`)}
              />
            )}
            {otherUsers.map(({ userId, collectorName, visitCount }) => (
              <Banner
                key={userId}
                tone="primary"
                icon="people"
                message={t('sync.otherUser', { name: collectorName, count: visitCount })}
              />
            ))}
            {otherUsersDayReports.map(({ id, collectorName, handedOverAt }) => (
              <Banner
                key={id}
                tone="primary"
                icon="people"
                message={t('dayReport.sync.otherUser', {
                  name: collectorName,
                  date: formatDate(handedOverAt, 'day'),
                })}
              />
            ))}
          </View>
        }
        sections={sections}
        keyExtractor={(entry) => (entry.type === 'dayReport' ? entry.report.id : entry.visit.id)}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader title={t(`sync.section.${section.key}`)} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment index={index} rowCount={section.data.length}>
            <SyncEntryRow entry={item} onPress={() => openEntry(item)} />
          </CardSegment>
        )}
        renderSectionFooter={({ section }) =>
          section.key === 'lostPhotos' ? (
            <Button
              label={t('sync.dismissLostPhotos')}
              variant="link"
              size="medium"
              onPress={dismissLostPhotos}
            />
          ) : null
        }
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  sectionHeader: { marginVertical: spacing.md },
});
