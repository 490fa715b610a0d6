import { type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FullScreenModal } from './FullScreenModal';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useStyles } from '../../hooks/useTheme';
import { type Colors, spacing } from '../../theme';

interface DialogProps extends EmptyStateProps {
  /** Called by Android's back button. */
  onDismiss: () => void;
}

/** A modal dialog, shown while it is mounted. `children` are its buttons. */
export function Dialog({ onDismiss, ...contentProps }: PropsWithChildren<DialogProps>) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const margin = useCompactLayout() ? spacing.md : spacing.xl;
  const padding = {
    paddingTop: insets.top + margin,
    paddingBottom: insets.bottom + margin,
    paddingHorizontal: margin,
  };

  return (
    <FullScreenModal onClose={onDismiss}>
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={[styles.content, padding]}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <EmptyState {...contentProps} />
      </ScrollView>
    </FullScreenModal>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    content: { flexGrow: 1, justifyContent: 'center' },
  });
