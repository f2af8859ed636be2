import { Platform } from 'react-native';

/** The model, not the name that its owner gave it, which needs a permission on both platforms. */
export function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
