import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CameraModal } from './CameraModal';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { type FieldBinding, useBoundField } from '../ui/FormFields';
import { IconButton } from '../ui/IconButton';

interface PhotoFieldLabels {
  /** The button that opens the camera. */
  label: string;
  /** What the photo shows: the title of the camera and of the viewer. */
  caption: string;
}

/** An optional photo. The field's value is its photo id, or null. */
export function FormPhotoField<Values extends FieldValues, Output>({
  label,
  caption,
  ...binding
}: FieldBinding<Values, Output> & PhotoFieldLabels) {
  const { t } = useTranslation();
  const { value: photoId, onChange } = useBoundField(binding);
  const { isDenied, isCameraOpen, openCamera, closeCamera, openSettings } = useCameraAccess();

  function acceptPhoto(newPhotoId: string): void {
    onChange(newPhotoId);
    closeCamera();
  }

  return (
    <>
      {photoId !== null && (
        <Card style={styles.card}>
          <PhotoThumbnail photoId={photoId} caption={caption} isCaptionHidden />
          <Button
            label={t('photo.retake')}
            icon="camera"
            size="medium"
            variant="link"
            onPress={openCamera}
            style={styles.retake}
          />
          <IconButton icon="trash-outline" label={t('photo.remove')} onPress={() => onChange(null)} />
        </Card>
      )}
      {photoId === null && !isDenied && (
        <Button label={label} icon="camera" size="medium" variant="secondary" onPress={openCamera} />
      )}
      {isDenied && (
        <Banner
          tone="warning"
          icon="camera"
          title={t('photo.denied.title')}
          message={t('photo.denied.message')}
          trailingIcon="open-outline"
          onPress={openSettings}
        />
      )}
      {isCameraOpen && <CameraModal title={caption} onAccept={acceptPhoto} onClose={closeCamera} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  retake: { flex: 1 },
});
