import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useTheme';
import { type Colors, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

export function NetBar({ netCents, onClose }: { netCents: number; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const net = useFormatter().formatMoney(netCents);

  return (
    <Row spread style={[styles.bar, { marginBottom: insets.bottom + spacing.md }]}>
      <View accessible aria-label={`${t('visit.netSoFar')} ${net}`}>
        <AppText variant="badge" tone="onPrimary">
          {t('visit.netSoFar')}
        </AppText>
        <AppText variant="figure" tone="onPrimary">
          {net}
        </AppText>
      </View>
      <Button label={t('visit.close')} variant="inverse" size="medium" onPress={onClose} />
    </Row>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      marginHorizontal: spacing.lg,
      padding: spacing.md,
      paddingLeft: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.primary,
      boxShadow: `0 4px 14px ${colors.shadow}`,
    },
  });
