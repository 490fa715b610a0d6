import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useStyles } from '../../hooks/useTheme';
import { type Colors, getTint, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function SignInHeader() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useCompactLayout();
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <View style={[styles.logo, isCompact && styles.compactLogo]}>
        <Icon name="speedometer" tone="primary" size={isCompact ? 32 : 52} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {t('signIn.appName')}
      </AppText>
      <AppText variant="line" tone="secondary" align="center">
        {t('signIn.tagline')}
      </AppText>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    header: { alignItems: 'center', gap: 2, marginBottom: spacing.lg },
    compactHeader: { marginBottom: 0 },
    logo: {
      width: 88,
      height: 88,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.md,
      borderRadius: 24,
      backgroundColor: getTint(colors.primary),
    },
    compactLogo: { width: 56, height: 56, marginBottom: spacing.xs, borderRadius: radius.card },
  });
