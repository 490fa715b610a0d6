import { useTranslation } from 'react-i18next';

import { formatOfficeAddress } from '../../domain/signInForm';
import { joinCaption } from '../../domain/text';
import { useRuntime, useSession } from '../../hooks/useRuntime';
import { CardList } from '../ui/Card';
import { IconTile, InitialsTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function AccountCard() {
  const { t } = useTranslation();
  const { deviceId } = useRuntime();
  const session = useSession();
  return (
    <CardList>
      {session ? (
        <ListRow
          title={session.user.displayName}
          subtitle={joinCaption(session.user.username, formatOfficeAddress(session.apiUrl))}
          leading={<InitialsTile name={session.user.displayName} />}
        />
      ) : (
        <ListRow
          title={t('settings.guest')}
          subtitle={t('signIn.tagline')}
          leading={<IconTile icon="person" />}
        />
      )}
      <ListRow
        title={t('settings.deviceId')}
        subtitle={deviceId}
        leading={<IconTile icon="phone-portrait" tone="secondary" />}
      />
    </CardList>
  );
}
