import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaScreen } from './MediaScreen';
import { ShutterBar } from './ShutterBar';
import { ZoomableImage } from './ZoomableImage';
import { type PhotoCapture, usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useRuntime } from '../../hooks/useRuntime';
import { useStyles } from '../../hooks/useTheme';
import { type Colors, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Field } from '../ui/Field';
import { FullScreenModal } from '../ui/FullScreenModal';
import { Row } from '../ui/Row';

interface CameraModalProps {
  title: string;
  onAccept: (photoId: string) => void;
  onClose: () => void;
}

export function CameraModal({ title, onAccept, onClose }: CameraModalProps) {
  const capture = usePhotoCapture();
  return (
    <FullScreenModal onClose={onClose}>
      <MediaScreen
        title={title}
        onClose={onClose}
        footer={<CameraControls capture={capture} onAccept={onAccept} />}
      >
        <CameraPicture capture={capture} />
      </MediaScreen>
    </FullScreenModal>
  );
}

/** The viewfinder keeps running under the review, so that a retake starts at once. */
function CameraPicture({ capture: { failedStep, photoId, viewfinderProps } }: { capture: PhotoCapture }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { camera, photoFiles } = useRuntime().adapters;

  if (failedStep === 'start') {
    return (
      <View style={styles.failure}>
        <EmptyState
          icon="camera-outline"
          tone="danger"
          title={t('photo.camera.startFailed')}
          message={t('photo.camera.startFailedHint')}
        />
      </View>
    );
  }
  return (
    <>
      <camera.Viewfinder {...viewfinderProps} />
      {photoId !== null && (
        <View style={styles.review}>
          <ZoomableImage uri={photoFiles.getUri(photoId)} label={t('photo.camera.review')} />
        </View>
      )}
    </>
  );
}

function CameraControls({
  capture,
  onAccept,
}: { capture: PhotoCapture } & Pick<CameraModalProps, 'onAccept'>) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { failedStep, photoId } = capture;

  if (failedStep === 'start')
    return <Button label={t('common.retry')} icon="refresh" onPress={capture.clearFailure} />;
  if (photoId === null) {
    return (
      <Field error={failedStep === 'capture' ? t('photo.camera.captureFailed') : undefined}>
        <ShutterBar capture={capture} />
      </Field>
    );
  }
  return (
    <Row>
      <Button
        label={t('photo.camera.retake')}
        variant="secondary"
        onPress={capture.discardPhoto}
        style={styles.button}
      />
      <Button label={t('photo.camera.accept')} onPress={() => onAccept(photoId)} style={styles.button} />
    </Row>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    failure: { flex: 1, justifyContent: 'center', padding: spacing.lg },
    review: { position: 'absolute', inset: 0, backgroundColor: colors.background },
    button: { flex: 1 },
  });
