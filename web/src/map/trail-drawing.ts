import type { Position } from '../api/generated';
import { formatDistance } from './position';
import { computeTrailLayout } from './trail-layout';

export const LIVE_POSITION_COLOR = '#DC2626';
export const STALE_POSITION_COLOR = '#566A5C';

const GRID_COLOR = '#DFE9D8';
const INK_COLOR = '#1A2E20';
const MARGIN_PX = 20;

/** Draws the trail, accuracy circle and scale bar over a grid whose cells equal the scale bar. */
export function drawTrail(svg: SVGSVGElement, trail: readonly Position[], isStale: boolean): void {
  const { width, height } = svg.getBoundingClientRect();
  const layout = computeTrailLayout(trail, width, height);
  svg.textContent = '';
  if (!layout) {
    return;
  }
  const { points, current, accuracyRadiusPx, scaleBar } = layout;
  const color = isStale ? STALE_POSITION_COLOR : LIVE_POSITION_COLOR;
  const baselineY = height - MARGIN_PX;

  function addShape(tagName: string, attributes: Record<string, string | number>): SVGElement {
    const shape = document.createElementNS('http://www.w3.org/2000/svg', tagName);
    Object.keys(attributes).forEach((name) => shape.setAttribute(name, String(attributes[name])));
    return svg.appendChild(shape);
  }

  let gridPath = '';
  for (let x = MARGIN_PX; x < width; x += scaleBar.widthPx) {
    gridPath += `M${x} 0V${height}`;
  }
  for (let y = baselineY; y > 0; y -= scaleBar.widthPx) {
    gridPath += `M0 ${y}H${width}`;
  }
  addShape('path', { d: gridPath, stroke: GRID_COLOR });

  const center = { cx: current.x, cy: current.y };
  addShape('circle', { ...center, r: accuracyRadiusPx, fill: color, opacity: 0.15 });
  addShape('polyline', {
    points: points.map(({ x, y }) => `${x},${y}`).join(' '),
    fill: 'none',
    stroke: color,
    'stroke-width': 4,
    'stroke-dasharray': '1 9',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
  const start = points[0] ?? current;
  addShape('circle', { cx: start.x, cy: start.y, r: 5, fill: '#fff', stroke: color, 'stroke-width': 3 });
  addShape('circle', { ...center, r: 11, fill: color, stroke: '#fff', 'stroke-width': 4 });

  const ink = { fill: 'none', stroke: INK_COLOR, 'stroke-width': 2, 'stroke-linejoin': 'round' };
  const label = { y: baselineY - 10, fill: INK_COLOR, 'font-size': 14 };
  addShape('path', { ...ink, d: `M${MARGIN_PX} ${baselineY - 6}v6h${scaleBar.widthPx}v-6` });
  addShape('text', { ...label, x: MARGIN_PX + 6 }).textContent = formatDistance(scaleBar.distanceM);
  addShape('path', { ...ink, d: `M${width - 28} ${baselineY - 42}l6 14l-6 -4l-6 4z` });
  addShape('text', { ...label, x: width - 28, 'text-anchor': 'middle' }).textContent = 'N';
}
