import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { sizes, type Tone } from '../../theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  iconSize?: number;
}

export function IconButton({ icon, label, onPress, tone = 'secondary', iconSize = 22 }: IconButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone={tone} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
