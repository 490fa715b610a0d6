import { useTranslation } from 'react-i18next';

import { AccountCard } from '../../components/settings/AccountCard';
import { DisplayCard } from '../../components/settings/DisplayCard';
import { SessionExitDialog } from '../../components/settings/SessionExitDialog';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { TabScreen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSession } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';
import { useRootNavigation } from '../../navigation/types';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const session = useSession();
  const {
    settings,
    changeSettings,
    unsentWork,
    leaveGuestMode,
    unconfirmedExit,
    requestExit,
    confirmExit,
    cancelExit,
  } = useSettings();

  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ScreenBody>
        <AccountCard />
        <SectionHeader title={t('sync.title')} />
        <CardList>
          <SwitchRow
            title={t('settings.mobileData.title')}
            subtitle={t('settings.mobileData.hint')}
            leading={<IconTile icon="cellular" tone="success" />}
            value={settings.syncOverMobileData}
            onChange={(syncOverMobileData) => changeSettings({ syncOverMobileData })}
          />
        </CardList>
        <SectionHeader title={t('settings.display')} />
        <DisplayCard settings={settings} onChange={changeSettings} />
        <CardList>
          <ListRow
            title={t('privacy.title')}
            subtitle={t('privacy.subtitle')}
            leading={<IconTile icon="shield-checkmark" tone="accent" />}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
          {session && (
            <ListRow
              title={t('settings.switchUser.action')}
              subtitle={t('settings.switchUser.hint')}
              leading={<IconTile icon="people" />}
              hasChevron
              onPress={() => requestExit('switchUser')}
            />
          )}
        </CardList>
        {session ? (
          <Button
            label={t('settings.signOut.action')}
            variant="danger"
            onPress={() => requestExit('signOut')}
          />
        ) : (
          <Button label={t('signIn.submit')} onPress={leaveGuestMode} />
        )}
      </ScreenBody>
      {unconfirmedExit && (
        <SessionExitDialog
          exit={unconfirmedExit}
          {...unsentWork}
          onConfirm={() => confirmExit(unconfirmedExit)}
          onCancel={cancelExit}
        />
      )}
    </TabScreen>
  );
}
