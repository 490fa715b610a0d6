import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useTheme';
import type { ScanFailure } from '../../services/visit/scanning';
import { type Colors, radius, spacing } from '../../theme';
import { Banner } from '../ui/Banner';

const CORNER_ANGLES = ['0deg', '90deg', '180deg', '270deg'];

/** The frame to aim with, and why the last code opened no machine. */
export function ScanOverlay({ failure }: { failure: ScanFailure | null }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const failureTitle = failure ? t(`scanner.${failure.type}.title`, { replace: failure }) : undefined;
  useAnnouncement(failureTitle);
  return (
    <View style={styles.overlay}>
      <View style={styles.frame}>
        {CORNER_ANGLES.map((rotate) => (
          <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
            <View style={styles.corner} />
          </View>
        ))}
      </View>
      {failure && (
        <View accessible role="alert" style={styles.failure}>
          <Banner
            tone="warning"
            icon="alert-circle"
            title={failureTitle}
            message={t(`scanner.${failure.type}.message`)}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    frame: { width: '62%', aspectRatio: 1, marginBottom: spacing.xxl },
    corner: {
      width: '22%',
      height: '22%',
      borderTopLeftRadius: radius.card,
      borderTopWidth: 4,
      borderLeftWidth: 4,
      borderColor: colors.primary,
    },
    failure: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      bottom: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.background,
    },
  });
