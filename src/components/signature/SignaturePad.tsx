import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type GestureResponderEvent,
  type NativeTouchEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { SignatureImage } from './SignatureImage';
import { extendStroke, type Point, SIGNATURE_SIZE, startStroke } from '../../domain/visit/signature';
import { useStyles } from '../../hooks/useTheme';
import { type Colors, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

/** Android takes a swipe that starts nearer than this to the screen's edge as its back gesture. */
const BACK_GESTURE_INSET = 30;
const MAX_WIDTH = 480;

interface SignaturePadProps {
  svgPath: string;
  onChange: (updatePath: (svgPath: string) => string) => void;
}

/** Keep it outside any scroll view, which would take over a vertical stroke. */
export function SignaturePad({ svgPath, onChange }: SignaturePadProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const width = Math.min(useWindowDimensions().width - 2 * BACK_GESTURE_INSET, MAX_WIDTH);
  const strokeRef = useRef({ touchId: '', padPageX: 0, padPageY: 0 });

  // Uses page coordinates, because on Android locationX follows the view that is under a moving finger.
  function convertToViewBox({ pageX, pageY }: NativeTouchEvent): Point {
    const scale = SIGNATURE_SIZE.width / width;
    const { padPageX, padPageY } = strokeRef.current;
    return { x: (pageX - padPageX) * scale, y: (pageY - padPageY) * scale };
  }

  function handleTouchStart({ nativeEvent: touch }: GestureResponderEvent): void {
    strokeRef.current = {
      touchId: touch.identifier,
      padPageX: touch.pageX - touch.locationX,
      padPageY: touch.pageY - touch.locationY,
    };
    const point = convertToViewBox(touch);
    onChange((path) => startStroke(path, point));
  }

  function handleTouchMove({ nativeEvent }: GestureResponderEvent): void {
    const touch = nativeEvent.touches.find(({ identifier }) => identifier === strokeRef.current.touchId);
    if (!touch) return;
    const point = convertToViewBox(touch);
    onChange((path) => extendStroke(path, point));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.pad')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleTouchMove}
      style={[styles.pad, { width }]}
    >
      <View style={styles.baseline}>
        {svgPath === '' && (
          <AppText tone="secondary" align="center">
            {t('signature.signHere')}
          </AppText>
        )}
      </View>
      <SignatureImage svgPath={svgPath} width="100%" />
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    pad: {
      alignSelf: 'center',
      borderRadius: radius.card,
      backgroundColor: colors.field,
      pointerEvents: 'box-only',
      userSelect: 'none',
    },
    baseline: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      bottom: '22%',
      paddingBottom: spacing.sm,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.secondary,
    },
  });
