import { useTranslation } from 'react-i18next';

import { ConfirmBar } from '../../components/totalCount/ConfirmBar';
import { NoPaymentDialog } from '../../components/totalCount/NoPaymentDialog';
import { PaymentsSection } from '../../components/totalCount/PaymentsSection';
import { ResidualDebtCard } from '../../components/totalCount/ResidualDebtCard';
import { SettlementCards } from '../../components/totalCount/SettlementCards';
import { FormAmountField } from '../../components/ui/FormFields';
import { StackScreen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { EditableVisit } from '../../components/visit/EditableVisit';
import type { Visit } from '../../domain/visit/types';
import { useTotalCount } from '../../hooks/useTotalCount';
import type { RootScreenProps } from '../../navigation/types';

export function TotalCountScreen({ route }: RootScreenProps<'TotalCount'>) {
  return (
    <EditableVisit visitId={route.params.visitId}>
      {({ visit }) => <TotalCountForm visit={visit} />}
    </EditableVisit>
  );
}

function TotalCountForm({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const {
    form,
    statement,
    paymentLines,
    confirmClose,
    isAskingAboutPayment,
    closeWithoutPayment,
    cancelClose,
  } = useTotalCount(visit);

  return (
    <StackScreen title={t('totalCount.title')} subtitle={visit.snapshot.venue.name}>
      <ScreenBody
        footer={
          <ConfirmBar
            statement={statement}
            onAddSuggestedPayment={paymentLines.addSuggestedPayment}
            onConfirm={confirmClose}
          />
        }
      >
        <SettlementCards statement={statement} snapshot={visit.snapshot} />
        <FormAmountField control={form.control} name="discount" label={t('totalCount.discount')} />
        <PaymentsSection form={form} paymentLines={paymentLines} totals={statement.totals} />
        <ResidualDebtCard form={form} statement={statement} snapshot={visit.snapshot} />
      </ScreenBody>
      {isAskingAboutPayment && (
        <NoPaymentDialog
          debtCents={statement.balance.total.cents}
          onConfirm={closeWithoutPayment}
          onDismiss={cancelClose}
        />
      )}
    </StackScreen>
  );
}
