import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { spacing, type Tone } from '../../theme';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  trailingIcon?: IconName;
  onPress?: () => void;
}

/** A tinted notice. `children` go under its text, at full width. */
export function Banner({
  tone,
  icon,
  title,
  message,
  trailingIcon,
  onPress,
  children,
}: PropsWithChildren<BannerProps>) {
  const card = (
    <Card tone={tone} style={styles.card}>
      <Row>
        <Icon name={icon} tone={tone} size={title ? 30 : 22} />
        <View style={styles.text}>
          {title ? <AppText variant="row">{title}</AppText> : null}
          {message ? (
            <AppText variant={title ? 'caption' : 'body'} tone={title ? 'secondary' : 'text'}>
              {message}
            </AppText>
          ) : null}
        </View>
        {trailingIcon && <Icon name={trailingIcon} />}
      </Row>
      {children}
    </Card>
  );
  if (!onPress) return card;
  return (
    <Touchable label={[title, message].filter(Boolean).join(', ')} onPress={onPress}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.md, gap: 10 },
  text: { flex: 1 },
});
