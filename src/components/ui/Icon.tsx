import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { useColors } from '../../hooks/useTheme';
import type { Tone } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  tone?: Tone | 'onPrimary';
  size?: number;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, tone = 'secondary', size = 20 }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
