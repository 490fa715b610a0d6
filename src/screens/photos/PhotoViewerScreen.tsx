import { useTranslation } from 'react-i18next';

import { MediaScreen } from '../../components/photos/MediaScreen';
import { ZoomableImage } from '../../components/photos/ZoomableImage';
import { AppText } from '../../components/ui/AppText';
import { useGoBack } from '../../hooks/useGoBack';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootScreenProps } from '../../navigation/types';

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { photoId, caption } = route.params;
  const { photoFiles } = useRuntime().adapters;
  const closeViewer = useGoBack();

  return (
    <MediaScreen
      title={caption}
      onClose={closeViewer}
      footer={
        <AppText variant="caption" tone="secondary" align="center">
          {t('photo.zoomHint')}
        </AppText>
      }
    >
      <ZoomableImage uri={photoFiles.getUri(photoId)} label={caption} />
    </MediaScreen>
  );
}
