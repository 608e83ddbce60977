import { AccessibilityInfo } from 'react-native';

// react-native-web has only the variant without options.
AccessibilityInfo.announceForAccessibilityWithOptions = (message) =>
  AccessibilityInfo.announceForAccessibility(message);
