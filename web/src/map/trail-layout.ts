import type { Position } from '../api/generated';

const METRES_PER_DEGREE = 111_320;
const MIN_SPAN_M = 150;
const FILL_RATIO = 0.62;
const MAX_SCALE_BAR_RATIO = 0.3;

interface Point {
  x: number;
  y: number;
}

export interface TrailLayout {
  /** In pixels from the top left, oldest first. North is up. */
  points: Point[];
  current: Point;
  accuracyRadiusPx: number;
  scaleBar: { distanceM: number; widthPx: number };
}

function roundDownToScaleStep(distanceM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(distanceM));
  const step = [5, 2].find((factor) => factor * magnitude <= distanceM) ?? 1;
  return step * magnitude;
}

/** Fits the trail and the accuracy circle into the viewport. Returns null for an empty trail. */
export function computeTrailLayout(
  trail: readonly Position[],
  widthPx: number,
  heightPx: number,
): TrailLayout | null {
  const latest = trail[trail.length - 1];
  if (!latest || widthPx <= 0 || heightPx <= 0) {
    return null;
  }
  const accuracyM = latest.accuracyM;
  const metresPerLngDegree = METRES_PER_DEGREE * Math.cos((latest.lat * Math.PI) / 180);
  const offsets = trail.map(({ lat, lng }) => ({
    x: (lng - latest.lng) * metresPerLngDegree,
    y: (latest.lat - lat) * METRES_PER_DEGREE,
  }));
  const left = Math.min(-accuracyM, ...offsets.map(({ x }) => x));
  const right = Math.max(accuracyM, ...offsets.map(({ x }) => x));
  const top = Math.min(-accuracyM, ...offsets.map(({ y }) => y));
  const bottom = Math.max(accuracyM, ...offsets.map(({ y }) => y));
  const pixelsPerMetre =
    FILL_RATIO *
    Math.min(widthPx / Math.max(right - left, MIN_SPAN_M), heightPx / Math.max(bottom - top, MIN_SPAN_M));
  const projectOffset = ({ x, y }: Point): Point => ({
    x: widthPx / 2 + (x - (left + right) / 2) * pixelsPerMetre,
    y: heightPx / 2 + (y - (top + bottom) / 2) * pixelsPerMetre,
  });
  const distanceM = roundDownToScaleStep((widthPx * MAX_SCALE_BAR_RATIO) / pixelsPerMetre);
  return {
    points: offsets.map(projectOffset),
    current: projectOffset({ x: 0, y: 0 }),
    accuracyRadiusPx: accuracyM * pixelsPerMetre,
    scaleBar: { distanceM, widthPx: distanceM * pixelsPerMetre },
  };
}
