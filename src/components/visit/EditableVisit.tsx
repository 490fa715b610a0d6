import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isEditable } from '../../domain/visit/records';
import { useQuery } from '../../hooks/useQuery';
import { findVisitDetail, type VisitDetail } from '../../services/visit/loading';
import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';

interface EditableVisitProps {
  visitId: string;
  children: (detail: VisitDetail) => ReactNode;
}

/** Loads the visit of a screen that edits it. The office can void a rejected visit at any moment. */
export function EditableVisit({ visitId, children }: EditableVisitProps) {
  const { t } = useTranslation();
  const detail = useQuery(findVisitDetail, visitId);
  if (!detail) return null;
  if (isEditable(detail.visit)) return children(detail);

  return (
    <StackScreen title={detail.visit.snapshot.venue.name}>
      <ScreenBody>
        <EmptyState
          icon="lock-closed"
          title={t('errors.visit_not_editable')}
          message={detail.visit.rejection?.reason ?? undefined}
        />
      </ScreenBody>
    </StackScreen>
  );
}
