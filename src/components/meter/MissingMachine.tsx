import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../hooks/useGoBack';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';

/** Replaces Meter entry when a sync removes its machine from the visit. */
export function MissingMachine({ venueName }: { venueName: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <StackScreen title={venueName}>
      <ScreenBody footer={<Button label={t('machine.missing.back')} icon="arrow-back" onPress={goBack} />}>
        <EmptyState
          icon="swap-horizontal"
          title={t('machine.missing.title')}
          message={t('machine.missing.message')}
        />
      </ScreenBody>
    </StackScreen>
  );
}
