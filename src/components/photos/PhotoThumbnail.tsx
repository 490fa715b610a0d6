import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQuery } from '../../hooks/useQuery';
import { useStyles } from '../../hooks/useTheme';
import { useRootNavigation } from '../../navigation/types';
import { findPhotoUri } from '../../services/photos';
import { type Colors, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const THUMBNAIL_WIDTH = 104;
const THUMBNAIL_HEIGHT = 78;

interface PhotoThumbnailProps {
  photoId: string;
  /** Also the viewer's title. */
  caption: string;
  isCaptionHidden?: boolean;
}

/** Opens the photo in the full-screen viewer, or says that its file is missing. */
export function PhotoThumbnail({ photoId, caption, isCaptionHidden }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useRootNavigation();
  const uri = useQuery(findPhotoUri, photoId);

  return (
    <View style={styles.thumbnail}>
      {uri ? (
        <Touchable
          label={t('photo.view', { caption })}
          onPress={() => navigation.navigate('PhotoViewer', { photoId, caption })}
          style={styles.frame}
        >
          <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
        </Touchable>
      ) : (
        <View style={styles.frame}>
          <Icon name="image-outline" />
          <AppText variant="badge" tone="secondary" align="center">
            {t('photo.missing')}
          </AppText>
        </View>
      )}
      {!isCaptionHidden && (
        <AppText variant="caption" tone="secondary" align="center" numberOfLines={2}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    thumbnail: { width: THUMBNAIL_WIDTH, gap: spacing.xs },
    frame: {
      minHeight: THUMBNAIL_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      overflow: 'hidden',
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.field,
    },
  });
