import { createContext, useContext, useMemo } from 'react';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from '../theme';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

export function useStyles<Styles>(createStyles: (colors: Colors) => Styles): Styles {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
