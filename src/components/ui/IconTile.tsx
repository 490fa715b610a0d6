import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getInitials } from '../../domain/text';
import { useColors } from '../../hooks/useTheme';
import { getTint, radius, sizes, type Tone } from '../../theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** `large` is the circle at the top of a dialog or an empty state. */
  size?: 'regular' | 'button' | 'large';
}

export function IconTile({ icon, tone = 'primary', size = 'regular' }: IconTileProps) {
  const colors = useColors();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: getTint(colors[tone]) }]}>
      <Icon name={icon} tone={tone} size={size === 'large' ? 34 : 22} />
    </View>
  );
}

export function InitialsTile({ name }: { name: string }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.tile, styles.regular, { backgroundColor: getTint(colors.primary) }]}>
      <AppText variant="row" tone="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radius.field },
  button: { width: sizes.touchTarget + 2, height: sizes.touchTarget, borderRadius: radius.field },
  large: { width: 64, height: 64, borderRadius: radius.round, alignSelf: 'center' },
});
