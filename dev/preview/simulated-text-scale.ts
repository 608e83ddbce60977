import { Dimensions } from 'react-native';
import { settings } from './preview-device';

// Chromium applies text-size-adjust to font sizes and line heights under mobile emulation only.
// Icons are a font too, and do not scale on a phone.
const { textScale } = settings;
if (textScale) {
  const style = document.createElement('style');
  style.textContent = `
    body, input, textarea { text-size-adjust: ${textScale * 100}%; }
    [style*='ionicons'], .maplibregl-map { text-size-adjust: 100%; }`;
  document.head.append(style);

  // react-native-web always reports a fontScale of 1.
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale: textScale });
  const addListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );
}
