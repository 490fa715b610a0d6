import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorSchemeContext } from '../../hooks/useTheme';
import { ModalScreen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenBody';

interface MediaScreenProps {
  title: string;
  footer: ReactNode;
  onClose: () => void;
}

/** The frame around a picture that fills the screen. It is dark in both themes. */
export function MediaScreen({ title, footer, onClose, children }: PropsWithChildren<MediaScreenProps>) {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <ModalScreen title={title} onClose={onClose}>
        <View style={styles.content}>{children}</View>
        <ScreenFooter>{footer}</ScreenFooter>
      </ModalScreen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
});
