import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { TorchSwitch } from './TorchSwitch';
import type { PhotoCapture } from '../../hooks/usePhotoCapture';
import { useColors, useStyles } from '../../hooks/useTheme';
import { type Colors, radius, spacing } from '../../theme';
import { Touchable } from '../ui/Touchable';

const SHUTTER_SIZE = 76;

export function ShutterBar({ capture }: { capture: PhotoCapture }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { isReady, isCapturing, isTorchOn } = capture;
  const isBusy = !isReady || isCapturing;

  return (
    <View style={styles.bar}>
      <View style={styles.torch}>
        <TorchSwitch isOn={isTorchOn} onToggle={capture.toggleTorch} />
      </View>
      <Touchable
        label={t('photo.camera.shutter')}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={capture.takePhoto}
        style={styles.shutter}
      >
        {isBusy ? <ActivityIndicator color={colors.text} /> : <View style={styles.shutterFill} />}
      </Touchable>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xs },
    torch: { position: 'absolute', left: spacing.lg },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radius.round,
      borderWidth: 4,
      borderColor: colors.text,
    },
    shutterFill: { flex: 1, borderRadius: radius.round, backgroundColor: colors.text },
  });
