import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

export type SignatureNoticeType = 'cleared' | 'full' | 'unsaved';

export function SignatureNotice({ type }: { type: SignatureNoticeType }) {
  const { t } = useTranslation();
  const message = t(`signature.notice.${type}`);
  useAnnouncement(message);

  return (
    <Row style={styles.notice}>
      <Icon name="alert-circle" tone="warning" size={17} />
      <AppText role="alert" variant="caption" tone="warning">
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { columnGap: 6 },
});
