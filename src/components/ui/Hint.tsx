import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Explains the effect of a form's input. */
export function Hint({ text }: { text: string }) {
  return (
    <View style={styles.hint}>
      <Icon name="information-circle-outline" size={17} />
      <AppText variant="caption" tone="secondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: 6 },
});
