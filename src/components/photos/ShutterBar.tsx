import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PhotoCapture } from '../../hooks/usePhotoCapture';
import { useColors, useStyles } from '../../hooks/useTheme';
import { type Colors, radius, sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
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
      <Touchable
        role="switch"
        label={t('photo.camera.torch')}
        aria-checked={isTorchOn}
        onPress={capture.toggleTorch}
        style={[styles.torch, isTorchOn && styles.activeTorch]}
      >
        <Icon name={isTorchOn ? 'flash' : 'flash-off'} tone={isTorchOn ? 'onPrimary' : 'text'} size={24} />
      </Touchable>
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
    torch: {
      position: 'absolute',
      left: spacing.lg,
      width: sizes.mainButton,
      height: sizes.mainButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.field,
    },
    activeTorch: { backgroundColor: colors.warning },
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
