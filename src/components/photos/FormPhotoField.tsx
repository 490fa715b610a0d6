import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraModal } from './CameraModal';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { type FieldBinding, useBoundField } from '../ui/FormFields';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface FieldAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface PhotoFieldProps {
  /** The button that opens the camera. */
  label: string;
  /** What the photo shows: the title of the camera and of the viewer. */
  caption: string;
  /** Buttons that share the camera button's row. */
  adjacentActions?: FieldAction[];
}

/** An optional photo. The field's value is its photo id, or null. */
export function FormPhotoField<Values extends FieldValues, Output>({
  label,
  caption,
  adjacentActions = [],
  ...binding
}: FieldBinding<Values, Output> & PhotoFieldProps) {
  const { t } = useTranslation();
  const { value: photoId, onChange } = useBoundField(binding);
  const { isDenied, isCameraOpen, openCamera, closeCamera, openSettings } = useCameraAccess();
  const cameraAction: FieldAction = { label, icon: 'camera', onPress: openCamera };
  const actions = photoId === null && !isDenied ? [cameraAction, ...adjacentActions] : adjacentActions;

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
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} size="medium" variant="secondary" style={styles.action} />
          ))}
        </View>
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '47%', paddingHorizontal: spacing.sm },
});
