import { Dimensions } from 'react-native';

/** Reports `fontScale` like the phone's font size setting, which browsers lack. */
export function simulateFontScale(fontScale: number): void {
  const setFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
