import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCountdown, type ColorFormat } from 'react-native-countdown-circle-timer';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

const STROKE_WIDTH = 8;
/** A longer ring moves too slowly to need more than one update a second. */
const MAX_SMOOTH_DURATION_SECONDS = 30;

interface ProgressRingProps {
  size: number;
  color: ColorFormat;
  durationSeconds: number;
  /** Read on mount. Change `restartKey` to restart the ring. */
  initialRemainingSeconds?: number;
  isPlaying: boolean;
  /** True to fill the ring instead of emptying it. */
  isGrowing?: boolean;
}

function Arc({
  size,
  color,
  durationSeconds,
  initialRemainingSeconds,
  isPlaying,
  isGrowing = false,
}: ProgressRingProps): ReactElement {
  const isStepped = useReducedMotion() || durationSeconds > MAX_SMOOTH_DURATION_SECONDS;
  const { path, pathLength, elapsedTime } = useCountdown({
    duration: durationSeconds,
    initialRemainingTime: initialRemainingSeconds,
    updateInterval: isStepped ? 1 : 0,
    size,
    strokeWidth: STROKE_WIDTH,
    colors: color,
    // The library names the direction in which the arc shrinks. Its path then runs clockwise.
    rotation: 'counterclockwise',
    isPlaying,
  });
  const elapsedFraction = elapsedTime / durationSeconds;
  const arcLength = pathLength * (isGrowing ? elapsedFraction : 1 - elapsedFraction);
  return (
    <Svg width={size} height={size}>
      <Path d={path} fill="none" stroke={color} strokeOpacity={0.14} strokeWidth={STROKE_WIDTH} />
      {arcLength > 0 && (
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[arcLength, pathLength]}
        />
      )}
    </Svg>
  );
}

/** A ring that runs over `durationSeconds`, drawn behind its centred children. */
export function ProgressRing({
  children,
  restartKey,
  ...arcProps
}: ProgressRingProps & { children: ReactNode; restartKey?: string | number }): ReactElement {
  return (
    <View style={[styles.ring, { width: arcProps.size, height: arcProps.size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Arc key={restartKey} {...arcProps} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
