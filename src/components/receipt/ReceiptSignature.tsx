import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignatureImage } from '../signature/SignatureImage';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

export function ReceiptSignature({ svgPath }: { svgPath: string }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('receipt.signature.manager')} />
      <Card>
        <View accessible role="img" aria-label={t('signature.signedByManager')}>
          <SignatureImage svgPath={svgPath} width={200} />
        </View>
      </Card>
    </>
  );
}
