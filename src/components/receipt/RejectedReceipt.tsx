import { useTranslation } from 'react-i18next';

import type { Visit } from '../../domain/visit/types';
import { useAction } from '../../hooks/useAction';
import { useRootNavigation } from '../../navigation/types';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { describeRejection } from '../visit/describeRejection';

/** A rejected revision has no receipt to show or share. */
export function RejectedReceipt({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openVisit = useAction(() => navigation.replace('Visit', { visitId: visit.id })).run;

  return (
    <StackScreen title={visit.snapshot.venue.name}>
      <ScreenBody
        footer={<Button label={t('venues.detail.fixRejectedVisit')} icon="create" onPress={openVisit} />}
      >
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('visit.rejected.title')}
          message={describeRejection(t, visit)}
        />
      </ScreenBody>
    </StackScreen>
  );
}
