import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useColors } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { SyncNowButton } from '../sync/SyncNowButton';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';

export function NoVenues() {
  const { t } = useTranslation();
  const colors = useColors();
  const { isSyncing, lastError } = useSyncStatus();
  return (
    <View style={styles.container}>
      {isSyncing ? (
        <>
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
          <AppText tone="secondary" align="center">
            {t('venues.loading')}
          </AppText>
        </>
      ) : (
        <EmptyState
          icon="storefront-outline"
          title={t('venues.empty.title')}
          message={lastError ? t(`sync.error.${lastError}`) : t('venues.empty.message')}
        >
          <SyncNowButton size="medium" />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: 2 * spacing.xxl },
});
