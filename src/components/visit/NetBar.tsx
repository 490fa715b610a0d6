import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { VisitKind } from '../../domain/types';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useTheme';
import { type Colors, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { ScreenFooter } from '../ui/ScreenBody';

/** A longer net takes a smaller font, so that it stays beside the button. */
const MAX_FIGURE_LENGTHS = { compact: 11, regular: 14 };

interface NetBarProps {
  kind: VisitKind;
  netCents: number;
  onClose: () => void;
}

export function NetBar({ kind, netCents, onClose }: NetBarProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const net = useFormatter().formatMoney(netCents);
  const maxFigureLength = MAX_FIGURE_LENGTHS[useCompactLayout() ? 'compact' : 'regular'];

  if (kind === 'service' && netCents === 0) {
    return (
      <ScreenFooter>
        <Button label={t('visit.close')} onPress={onClose} />
      </ScreenFooter>
    );
  }
  return (
    <Row spread style={[styles.bar, { marginBottom: insets.bottom + spacing.md }]}>
      <View accessible aria-label={`${t('visit.netSoFar')} ${net}`} style={styles.net}>
        <AppText variant="badge" tone="onPrimary">
          {t('visit.netSoFar')}
        </AppText>
        <AppText variant={net.length > maxFigureLength ? 'row' : 'figure'} tone="onPrimary">
          {net}
        </AppText>
      </View>
      <Button
        label={t('visit.close')}
        variant="inverse"
        size="medium"
        onPress={onClose}
        style={styles.button}
      />
    </Row>
  );
}

/** Ends the list above a NetBar, whose rounded corners overlap that list. */
export function NetBarSpacer() {
  return <View style={useStyles(createStyles).spacer} />;
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    // The button grows only once large text has wrapped it onto its own line.
    net: { flexGrow: 1000 },
    button: { flexGrow: 1 },
    spacer: { height: spacing.xs },
    bar: {
      marginTop: -radius.card,
      rowGap: spacing.sm,
      marginHorizontal: spacing.lg,
      padding: spacing.md,
      paddingLeft: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.primary,
      boxShadow: `0 4px 14px ${colors.shadow}`,
    },
  });
