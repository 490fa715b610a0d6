import { useTranslation } from 'react-i18next';

import { ChangesBanner } from './ChangesBanner';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { dismissAppliedChanges } from '../../services/visit/editing';
import type { VisitDetail } from '../../services/visit/loading';

/** Lists what a sync changed in the visit, until the collector dismisses it. */
export function AppliedChangesBanner({ detail: { visit, appliedChanges } }: { detail: VisitDetail }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const dismissChanges = useAction(() => dismissAppliedChanges(runtime, visit.id)).run;
  return (
    <ChangesBanner
      title={t('visit.changes.appliedTitle')}
      changes={appliedChanges}
      actionLabel={t('visit.changes.dismiss')}
      onAction={dismissChanges}
    />
  );
}
