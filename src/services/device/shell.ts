import { AccessibilityInfo, BackHandler } from 'react-native';
import type { Shell } from '../services';

export const shell: Shell = {
  presentation: 'card',
  interceptBack(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },
  moveFocus(view) {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    return undefined;
  },
};
