import { useTranslation } from 'react-i18next';

import { RecordedEntries } from '../../components/entries/EntrySection';
import { CollectorDetails } from '../../components/receipt/CollectorDetails';
import { ReceiptActions } from '../../components/receipt/ReceiptActions';
import { ReceiptHeader } from '../../components/receipt/ReceiptHeader';
import { ReceiptPhotos } from '../../components/receipt/ReceiptPhotos';
import { ReceiptReading } from '../../components/receipt/ReceiptReading';
import { ReceiptSignature } from '../../components/receipt/ReceiptSignature';
import { ReceiptSummary } from '../../components/receipt/ReceiptSummary';
import { RejectedReceipt } from '../../components/receipt/RejectedReceipt';
import { CardFlatList } from '../../components/ui/CardFlatList';
import { Screen } from '../../components/ui/Screen';
import { ScreenFooter } from '../../components/ui/ScreenBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useQuery } from '../../hooks/useQuery';
import type { RootScreenProps } from '../../navigation/types';
import { findReceipt } from '../../services/receipt/loading';

export function ReceiptScreen({ route }: RootScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const receipt = useQuery(findReceipt, route.params.visitId);
  if (!receipt) return null;

  const { visit, submission } = receipt;
  if (visit.state === 'rejected') return <RejectedReceipt visit={visit} />;

  return (
    <Screen>
      <CardFlatList
        header={
          <>
            <ReceiptHeader receipt={receipt} />
            <ReceiptSummary receipt={receipt} />
            <ReceiptPhotos receipt={receipt} />
            {submission.signatureSvgPath ? <ReceiptSignature svgPath={submission.signatureSvgPath} /> : null}
            {submission.readings.length > 0 && <SectionHeader title={t('receipt.readings.title')} />}
          </>
        }
        items={submission.readings}
        getKey={({ id }) => id}
        renderRow={(reading) => (
          <ReceiptReading reading={reading} snapshot={visit.snapshot}>
            <CollectorDetails reading={reading} receipt={receipt} />
          </ReceiptReading>
        )}
        footer={<RecordedEntries visit={visit} />}
      />
      <ScreenFooter>
        <ReceiptActions receipt={receipt} />
      </ScreenFooter>
    </Screen>
  );
}
