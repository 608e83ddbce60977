import { Image, type ImageContentFit, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { resolvePhotoUrl } from '@/services/photo.service';
import { mergeClassNames } from '@/utils/class-names';

import { Icon } from './Icon';

/** A photo from the server, or a file on this phone. */
export type PhotoSource = { id: string; url: string; thumbnail_url: string } | { uri: string };

interface PhotoProps {
  source: PhotoSource | null | undefined;
  /** Null when the enclosing control already has a label. */
  label: string | null;
  size?: 'thumbnail' | 'full';
  contentFit?: ImageContentFit;
  onLoad?: ImageProps['onLoad'];
  className?: string;
  style?: StyleProp<ViewStyle>;
}

function createImageSource(source: PhotoSource, size: PhotoProps['size']) {
  if ('uri' in source) return { uri: source.uri, cacheKey: source.uri };
  // Signed URLs change with every response, so the cache is keyed by the photo's id.
  const url = size === 'full' ? source.url : source.thumbnail_url;
  return { uri: resolvePhotoUrl(url), cacheKey: `${source.id}-${size}` };
}

export function Photo({
  source,
  label,
  size = 'full',
  contentFit = 'cover',
  onLoad,
  className,
  style,
}: PhotoProps) {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState<string>();
  const imageSource = source ? createImageSource(source, size) : undefined;
  // A list has usually cached the thumbnail, so it shows at once while the full size loads.
  const hasThumbnail = source && 'id' in source && size === 'full';
  const isAvailable = imageSource !== undefined && imageSource.uri !== failedUri;

  return (
    <View
      {...(label === null
        ? { 'aria-hidden': true }
        : {
            accessible: true,
            role: 'img',
            'aria-label': isAvailable ? label : t('photo.unavailable'),
          })}
      className={mergeClassNames(
        'items-center justify-center overflow-hidden bg-surface',
        className,
      )}
      style={style}
    >
      {isAvailable ? (
        <Image
          accessibilityLabel=""
          source={imageSource}
          placeholder={hasThumbnail ? createImageSource(source, 'thumbnail') : undefined}
          placeholderContentFit={contentFit}
          recyclingKey={imageSource.cacheKey}
          contentFit={contentFit}
          transition={150}
          onLoad={onLoad}
          onError={() => setFailedUri(imageSource.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={size === 'full' ? 44 : 26} tone="muted" />
      )}
    </View>
  );
}
