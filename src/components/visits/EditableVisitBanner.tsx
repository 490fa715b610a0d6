import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../navigation/types';
import type { VisitDetail } from '../../services/visit/loading';
import { Banner } from '../ui/Banner';
import { ProgressBar } from '../ui/ProgressBar';
import { describeProgress } from '../visit/describeProgress';
import { describeRejection } from '../visit/describeRejection';

export function EditableVisitBanner({
  detail: { visit, progress },
  today,
}: {
  detail: VisitDetail;
  today: Date;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useRootNavigation();
  const venue = visit.snapshot.venue.name;
  const openVisit = () => navigation.navigate('Visit', { visitId: visit.id });

  if (visit.state === 'rejected') {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('visits.rejected', { venue })}
        message={describeRejection(t, visit)}
        trailingIcon="chevron-forward"
        onPress={openVisit}
      />
    );
  }

  const progressLabel = describeProgress(t, progress);
  const startLabel = isSameDay(visit.startedAt, today)
    ? t('visits.startedAt', { time: formatDate(visit.startedAt, 'time') })
    : t('visits.startedOn', { date: formatDate(visit.startedAt, 'day') });
  return (
    <Banner
      tone="success"
      icon="play-circle"
      title={t('visits.resume', { venue })}
      message={joinCaption(visit.kind === 'service' ? t('serviceStop.name') : progressLabel, startLabel)}
      trailingIcon="chevron-forward"
      onPress={openVisit}
    >
      <ProgressBar label={progressLabel} value={progress.readCount} maximum={progress.machineCount} />
    </Banner>
  );
}
