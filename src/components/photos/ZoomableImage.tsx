import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { clampZoom, INITIAL_ZOOM, scaleZoom, type Size, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 32;

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, animatedStyle } = useZoomGesture(viewSize, aspectRatio);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewSize({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.image, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function useZoomGesture(viewSize: Size, aspectRatio: number) {
  const zoom = useSharedValue({ ...INITIAL_ZOOM });

  function getScaledZoom(factor: number, x: number, y: number): Zoom {
    'worklet';
    const focalPoint = { x: x - viewSize.width / 2, y: y - viewSize.height / 2 };
    return clampZoom(scaleZoom(zoom.get(), factor, focalPoint), viewSize, aspectRatio);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(getScaledZoom(scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      zoom.set(clampZoom({ x: x + changeX, y: y + changeY, scale }, viewSize, aspectRatio));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const target = zoom.get().scale > 1 ? INITIAL_ZOOM : getScaledZoom(DOUBLE_TAP_SCALE, x, y);
      zoom.set(withTiming({ ...target }));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  image: { flex: 1, pointerEvents: 'none' },
});
