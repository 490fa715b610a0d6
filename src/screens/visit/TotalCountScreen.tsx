import { useTranslation } from 'react-i18next';

import { SignatureModal } from '../../components/signature/SignatureModal';
import { SignatureRow } from '../../components/signature/SignatureRow';
import { ConfirmBar } from '../../components/totalCount/ConfirmBar';
import { NoPaymentDialog } from '../../components/totalCount/NoPaymentDialog';
import { PaymentsSection } from '../../components/totalCount/PaymentsSection';
import { ResidualDebtCard } from '../../components/totalCount/ResidualDebtCard';
import { SettlementCards } from '../../components/totalCount/SettlementCards';
import { FormAmountField } from '../../components/ui/FormFields';
import { StackScreen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { AppliedChangesBanner } from '../../components/visit/AppliedChangesBanner';
import { EditableVisit } from '../../components/visit/EditableVisit';
import { joinCaption } from '../../domain/text';
import { useTotalCount } from '../../hooks/useTotalCount';
import type { RootScreenProps } from '../../navigation/types';
import type { VisitDetail } from '../../services/visit/loading';

export function TotalCountScreen({ route }: RootScreenProps<'TotalCount'>) {
  return (
    <EditableVisit visitId={route.params.visitId}>
      {(detail) => <TotalCountForm detail={detail} />}
    </EditableVisit>
  );
}

function TotalCountForm({ detail }: { detail: VisitDetail }) {
  const { t } = useTranslation();
  const { visit } = detail;
  const {
    form,
    statement,
    hasDiscountField,
    paymentLines,
    draftClosing,
    signature,
    requestSignature,
    confirmClose,
    isNoPaymentDialogOpen,
    closeWithoutPayment,
    cancelClose,
  } = useTotalCount(visit);
  const subtitle = joinCaption(visit.kind === 'service' && t('serviceStop.name'), visit.snapshot.venue.name);

  return (
    <StackScreen title={t('totalCount.title')} subtitle={subtitle}>
      <ScreenBody
        footer={
          <ConfirmBar
            statement={statement}
            wasSignatureCleared={signature.wasCleared}
            onAddSuggestedPayment={paymentLines.addSuggestedPayment}
            onConfirm={confirmClose}
          />
        }
      >
        <AppliedChangesBanner detail={detail} />
        <SettlementCards statement={statement} snapshot={visit.snapshot} />
        {hasDiscountField && (
          <FormAmountField control={form.control} name="discount" label={t('totalCount.discount')} />
        )}
        <PaymentsSection form={form} paymentLines={paymentLines} totals={statement.totals} />
        <ResidualDebtCard form={form} statement={statement} snapshot={visit.snapshot} />
        <SignatureRow
          svgPath={signature.svgPath}
          wasCleared={signature.wasCleared}
          onPress={requestSignature}
        />
      </ScreenBody>
      {signature.isSigning && (
        <SignatureModal
          visit={visit}
          closing={draftClosing}
          statement={statement}
          onSave={signature.saveSignature}
          onClose={signature.cancelSigning}
        />
      )}
      {isNoPaymentDialogOpen && (
        <NoPaymentDialog
          debtCents={statement.balance.total.cents}
          onConfirm={closeWithoutPayment}
          onDismiss={cancelClose}
        />
      )}
    </StackScreen>
  );
}
