import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SignInNotice } from '../../hooks/useSignIn';
import type { Tone } from '../../theme';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';

interface SignInBannerProps {
  notice: SignInNotice;
  hasCachedUser: boolean;
}

interface NoticeContent {
  tone: Tone;
  icon: IconName;
  message: string;
  detail?: string;
}

export function SignInBanner(props: SignInBannerProps) {
  const { t } = useTranslation();
  const { detail, ...bannerProps } = describeNotice(t, props);
  useAnnouncement(bannerProps.message);
  return (
    <View accessible role="alert">
      <Banner {...bannerProps}>
        {detail ? (
          <AppText variant="caption" tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </Banner>
    </View>
  );
}

function describeNotice(t: TFunction, { notice, hasCachedUser }: SignInBannerProps): NoticeContent {
  switch (notice) {
    case 'offline':
    case 'unreachable':
    case 'timeout':
    case 'invalid_response':
      return {
        tone: 'warning',
        icon: 'cloud-offline',
        message: t(hasCachedUser ? 'signIn.noConnectionWithSession' : 'signIn.noConnection'),
        detail: notice === 'offline' ? undefined : t(`signIn.notice.${notice}`),
      };
    case 'sync_requested':
    case 'token_invalid':
      return { tone: 'primary', icon: 'information-circle', message: t(`signIn.notice.${notice}`) };
    default:
      return { tone: 'danger', icon: 'alert-circle', message: t(`signIn.notice.${notice}`) };
  }
}
