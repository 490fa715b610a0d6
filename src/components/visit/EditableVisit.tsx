import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isEditable } from '../../domain/visit/records';
import type { Visit } from '../../domain/visit/types';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useRootNavigation } from '../../navigation/types';
import { findVisitDetail, type VisitDetail } from '../../services/visit/loading';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';

interface EditableVisitProps {
  visitId: string;
  children: (detail: VisitDetail) => ReactNode;
}

/** Loads the visit of a screen that edits it. The office can void a rejected visit at any moment. */
export function EditableVisit({ visitId, children }: EditableVisitProps) {
  const detail = useQuery(findVisitDetail, visitId);
  if (!detail) return null;
  return isEditable(detail.visit) ? children(detail) : <ReadOnlyVisit visit={detail.visit} />;
}

function ReadOnlyVisit({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openReceipt = useAction(() => {
    navigation.popToTop();
    navigation.navigate('Receipt', { visitId: visit.id });
  }).run;

  return (
    <StackScreen title={visit.snapshot.venue.name}>
      <ScreenBody
        footer={<Button label={t('visit.readOnly.showReceipt')} icon="receipt" onPress={openReceipt} />}
      >
        <EmptyState
          icon="lock-closed"
          title={t(visit.state === 'voided' ? 'receipt.voided.title' : 'visit.readOnly.title')}
          message={visit.rejection?.reason ?? undefined}
        />
      </ScreenBody>
    </StackScreen>
  );
}
