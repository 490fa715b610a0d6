import { useTranslation } from 'react-i18next';

import { CountStats } from './CountStats';
import { getDayReportBadge } from './describeDayReport';
import type { DayReport } from '../../domain/dayReport/dayReport';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncState } from '../../hooks/useRuntime';
import { findDayReportItem } from '../../services/sync/outbox';
import { describeOutboxError } from '../sync/describeOutboxError';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

export function OfficeConfirmation({
  report: { state, confirmation, submission, currency },
}: {
  report: DayReport;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { label, ...appearance } = getDayReportBadge(t, state);
  const outboxItem = useSyncState(({ outbox }) => findDayReportItem(outbox, submission.id));
  const sendError = describeOutboxError(t, outboxItem);
  if (state === 'unsent' && sendError)
    return <Banner tone="danger" icon="alert-circle" title={label} message={sendError} />;
  if (!confirmation) {
    return (
      <Banner
        {...appearance}
        title={label}
        message={t(state === 'unsent' ? 'dayReport.office.unsent' : 'dayReport.office.sent')}
      />
    );
  }

  const { receivedCashCents, receivedChequeCents, confirmedByName, confirmedAt, note } = confirmation;
  const { chequeCents } = submission.totals;
  return (
    <>
      <Banner
        {...appearance}
        title={t('dayReport.office.confirmedBy', { name: confirmedByName })}
        message={formatDate(confirmedAt, 'dateTime')}
      />
      <SectionHeader title={t('dayReport.section.office')} />
      <Card>
        <CountStats
          label={t('dayReport.office.cash')}
          countedCents={receivedCashCents}
          expectedCents={submission.cashInHandCents}
          currency={currency}
        />
        {(chequeCents !== 0 || receivedChequeCents !== 0) && (
          <CountStats
            label={t('dayReport.office.cheques')}
            countedCents={receivedChequeCents}
            expectedCents={chequeCents}
            currency={currency}
          />
        )}
        {note ? <AppText tone="secondary">{note}</AppText> : null}
      </Card>
    </>
  );
}
