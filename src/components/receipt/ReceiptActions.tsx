import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { useReceiptSharing } from '../../hooks/useReceiptSharing';
import type { Receipt } from '../../services/receipt/loading';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Row';

export function ReceiptActions({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { isDialogOpen, activeFormat, openDialog, closeDialog, shareReceipt } = useReceiptSharing(receipt);

  return (
    <>
      <Row>
        <Button
          label={t('receipt.share.action')}
          icon="share-outline"
          variant="secondary"
          onPress={openDialog}
          style={styles.button}
        />
        <Button label={t('common.done')} onPress={goBack} style={styles.button} />
      </Row>
      {isDialogOpen && (
        <Dialog
          icon="share-outline"
          title={t('receipt.share.title')}
          message={t('receipt.share.message')}
          onDismiss={closeDialog}
        >
          <Button
            label={t('receipt.share.pdf')}
            icon="document-text"
            size="medium"
            isBusy={activeFormat === 'pdf'}
            onPress={() => shareReceipt('pdf')}
          />
          <Button
            label={t('receipt.share.text')}
            icon="chatbubble"
            size="medium"
            variant="secondary"
            isBusy={activeFormat === 'text'}
            onPress={() => shareReceipt('text')}
          />
          <Button label={t('common.cancel')} size="medium" variant="link" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '46%' },
});
