import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { Photo, type PhotoSource } from '@/components/ui';

/** Takes the photo's own proportions inside the window, so that panning stops at its edges. */
export function FittedPhoto({ source, label }: { source: PhotoSource; label: string }) {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  return (
    <Photo
      source={source}
      label={label}
      contentFit="contain"
      onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
      className="bg-black"
      style={fitContainer(aspectRatio, { width, height })}
    />
  );
}
