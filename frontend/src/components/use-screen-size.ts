import { useWindowDimensions } from 'react-native';

interface ScreenSize {
  isNarrow: boolean;
  isShort: boolean;
  hasLargeText: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width < 360, isShort: height < 680, hasLargeText: fontScale >= 1.4 };
}
