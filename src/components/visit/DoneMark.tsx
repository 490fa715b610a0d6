import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useStyles } from '../../hooks/useTheme';
import { type Colors, radius } from '../../theme';
import { Icon } from '../ui/Icon';

const MARK_SIZE = 24;

/** An empty ring that fills with a check mark. Reanimated skips the spring under reduced motion. */
export function DoneMark({ isDone }: { isDone: boolean }) {
  const styles = useStyles(createStyles);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(isDone ? 1 : 0) }] }));
  return (
    <View style={styles.mark}>
      {!isDone && <View style={[styles.circle, styles.ring]} />}
      <Animated.View style={[styles.circle, styles.fill, animatedStyle]}>
        <Icon name="checkmark-sharp" tone="onPrimary" size={17} />
      </Animated.View>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    mark: { width: MARK_SIZE, height: MARK_SIZE },
    circle: { position: 'absolute', inset: 0, borderRadius: radius.round },
    ring: { borderWidth: 2, borderColor: colors.secondary },
    fill: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.success },
  });
