import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../theme';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={colors.primary} />
      <Path d="M48.5 75C29 72 23.5 50 28 28C44 34 53 52 48.5 75Z" fill={colors.tint} />
      <Path d="M53 75C50 57 58 42 73 37C77 55 70 72 53 75Z" fill={colors.accentLight} />
    </Svg>
  );
}
