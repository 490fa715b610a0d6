import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useFormatContext } from '../../hooks/useFormatContext';
import type { Receipt } from '../../services/receipt/loading';
import { getMachineCode } from '../../services/receipt/statementRows';
import { spacing } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Banner } from '../ui/Banner';
import { SectionHeader } from '../ui/SectionHeader';

export function ReceiptPhotos({ receipt: { visit, submission } }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const context = useFormatContext(visit.snapshot);
  const photos = [
    ...submission.readings.map(({ photoId, machineId }) => ({
      photoId,
      caption: getMachineCode(context, machineId),
    })),
    ...submission.cashOps.map(({ photoId, amountCents }) => ({
      photoId,
      caption: t('receipt.expensePhoto', { amount: context.formatter.formatMoney(amountCents) }),
    })),
  ].flatMap(({ photoId, caption }) => (photoId ? [{ photoId, caption }] : []));
  const lostPhotos = photos.filter(({ photoId }) => visit.lostPhotoIds.includes(photoId));
  if (photos.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('receipt.photos')} />
      <FlatList
        horizontal
        data={photos}
        keyExtractor={({ photoId }) => photoId}
        renderItem={({ item }) => <PhotoThumbnail {...item} />}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {lostPhotos.length > 0 && (
        <Banner
          tone="warning"
          icon="image"
          message={t('receipt.lostPhotos', {
            count: lostPhotos.length,
            captions: lostPhotos.map(({ caption }) => caption).join(', '),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
