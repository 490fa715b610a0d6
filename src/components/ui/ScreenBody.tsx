import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../hooks/useTheme';
import { type Colors, spacing } from '../../theme';

/** The space under a focused field's caret, for the rest of the field and its error. */
const FOCUSED_FIELD_CLEARANCE = 56;

/** The padding of a screen's scrolling content. */
export const SCREEN_CONTENT_STYLE = { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.md } as const;

interface ScreenBodyProps extends ScrollViewProps {
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The height of a main action that follows the last field instead, and must also clear the keyboard. */
  inlineActionHeight?: number;
}

/** Scrolling content that keeps the focused field visible. */
export function ScreenBody({ footer, inlineActionHeight = 0, ...scrollViewProps }: ScreenBodyProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + inlineActionHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      />
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - insets.bottom)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** The bar at the bottom of a screen, above the home indicator. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom + spacing.md }]} {...props} />
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    content: { ...SCREEN_CONTENT_STYLE, gap: spacing.md },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
    },
  });
