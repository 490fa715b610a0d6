import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** An error or a warning beside a control. The screen reader speaks it when it appears. */
export function InlineAlert({ tone, message }: { tone: 'danger' | 'warning'; message: string }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.alert}>
      <Icon name="alert-circle" tone={tone} size={17} />
      <AppText variant="caption" tone={tone}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { flexDirection: 'row', gap: 6 },
});
