import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStyles } from '../../hooks/useTheme';
import { type Colors, radius, sizes } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function TorchSwitch({ isOn, onToggle }: { isOn: boolean; onToggle: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="switch"
      label={t('photo.camera.torch')}
      aria-checked={isOn}
      onPress={onToggle}
      style={[styles.torch, isOn && styles.activeTorch]}
    >
      <Icon name={isOn ? 'flash' : 'flash-off'} tone={isOn ? 'onPrimary' : 'text'} size={24} />
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    torch: {
      width: sizes.mainButton,
      height: sizes.mainButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.field,
    },
    activeTorch: { backgroundColor: colors.warning },
  });
