import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors, useStyles } from '../../hooks/useTheme';
import { type Colors, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function LoadingScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </View>
  );
}

export function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="shield-checkmark"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      >
        <Button label={t('common.retry')} icon="refresh" size="medium" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.background },
  });
