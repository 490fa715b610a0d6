import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SignInNotice } from '../../hooks/useSignIn';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';

interface SignInBannerProps {
  notice: SignInNotice;
  hasCachedUser: boolean;
}

export function SignInBanner(props: SignInBannerProps) {
  return (
    <View accessible role="alert" aria-live="polite">
      <NoticeBanner {...props} />
    </View>
  );
}

function NoticeBanner({ notice, hasCachedUser }: SignInBannerProps) {
  const { t } = useTranslation();
  switch (notice) {
    case 'offline':
    case 'unreachable':
    case 'timeout':
    case 'invalid_response':
      return (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message={t(hasCachedUser ? 'signIn.noConnectionWithSession' : 'signIn.noConnection')}
        >
          {notice !== 'offline' && (
            <AppText variant="caption" tone="secondary">
              {t(`signIn.notice.${notice}`)}
            </AppText>
          )}
        </Banner>
      );
    case 'sync_requested':
    case 'token_invalid':
      return <Banner tone="primary" icon="information-circle" message={t(`signIn.notice.${notice}`)} />;
    default:
      return <Banner tone="danger" icon="alert-circle" message={t(`signIn.notice.${notice}`)} />;
  }
}
