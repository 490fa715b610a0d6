import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useTheme';
import { type Colors, getTint, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function SignInHeader() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      <View style={styles.logo}>
        <Icon name="speedometer" tone="primary" size={52} />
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
    logo: {
      width: 88,
      height: 88,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.md,
      borderRadius: 24,
      backgroundColor: getTint(colors.primary),
    },
  });
