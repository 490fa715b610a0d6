import { type DimensionValue, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SIGNATURE_SIZE, SIGNATURE_VIEW_BOX } from '../../domain/visit/signature';
import { useColors } from '../../hooks/useTheme';

interface SignatureImageProps {
  svgPath: string;
  width: DimensionValue;
  /** In the units of the view box. */
  strokeWidth?: number;
}

/** Decorative: its parent carries the label. */
export function SignatureImage({ svgPath, width, strokeWidth = 5 }: SignatureImageProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.image, { width }]}>
      <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
        {svgPath !== '' && (
          <Path
            d={svgPath}
            fill="none"
            stroke={colors.text}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
