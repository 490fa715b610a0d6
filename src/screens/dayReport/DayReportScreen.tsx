import { useTranslation } from 'react-i18next';

import { FormCashCountField } from '../../components/cash/FormCashCountField';
import { CoveredVisitList } from '../../components/dayReport/CoveredVisitList';
import { FigureCards } from '../../components/dayReport/FigureCards';
import { HandOverBar } from '../../components/dayReport/HandOverBar';
import { HandOverDialog } from '../../components/dayReport/HandOverDialog';
import { Banner } from '../../components/ui/Banner';
import { FormAmountField, FormNoteField } from '../../components/ui/FormFields';
import { Hint } from '../../components/ui/Hint';
import { IconButton } from '../../components/ui/IconButton';
import { StackScreen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { MAX_DAY_REPORT_ENTRIES } from '../../domain/limits';
import { useDayReport } from '../../hooks/useDayReport';
import type { RootScreenProps } from '../../navigation/types';

export function DayReportScreen({ navigation }: RootScreenProps<'DayReport'>) {
  const { t } = useTranslation();
  const { form, figures, differenceCents, openVisitCount, unconfirmedRequest, ...actions } = useDayReport();

  return (
    <StackScreen
      title={t('dayReport.title')}
      subtitle={t('dayReport.subtitle')}
      trailing={
        <IconButton
          icon="time-outline"
          tone="primary"
          label={t('dayReport.history.title')}
          onPress={() => navigation.navigate('HandOverList')}
        />
      }
    >
      <CoveredVisitList
        entries={figures.entries}
        footer={
          <HandOverBar
            cashInHandCents={figures.cashInHandCents}
            differenceCents={differenceCents}
            onHandOver={actions.requestHandOver}
          />
        }
      >
        {openVisitCount > 0 && (
          <Banner
            tone="warning"
            icon="create"
            message={t('dayReport.openVisits', { count: openVisitCount })}
          />
        )}
        {figures.entries.length === MAX_DAY_REPORT_ENTRIES && (
          <Banner tone="warning" icon="layers" message={t('dayReport.entryLimit')} />
        )}
        <FormAmountField control={form.control} name="openingFloat" label={t('dayReport.openingFloat')} />
        <Hint text={t('dayReport.openingFloatHint')} />
        <FigureCards figures={figures} />
        <SectionHeader title={t('dayReport.section.count')} />
        <FormCashCountField control={form.control} name="countedCash" label={t('dayReport.countedCash')} />
        <FormNoteField control={form.control} name="note" label={t('common.noteOptional')} />
        {figures.entries.length === 0 && <Hint text={t('dayReport.noVisits')} />}
      </CoveredVisitList>
      {unconfirmedRequest && (
        <HandOverDialog
          request={unconfirmedRequest}
          chequeCents={figures.totals.chequeCents}
          onConfirm={actions.confirmHandOver}
          onDismiss={actions.cancelHandOver}
        />
      )}
    </StackScreen>
  );
}
