import { overlapOf, type Box, type Size } from '@/animation/geometry';

interface Anchor {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'middle' | 'bottom';
}

/** In order of preference. */
const ANCHORS: Anchor[] = [
  { horizontal: 'right', vertical: 'bottom' },
  { horizontal: 'right', vertical: 'top' },
  { horizontal: 'left', vertical: 'bottom' },
  { horizontal: 'left', vertical: 'top' },
  { horizontal: 'right', vertical: 'middle' },
];

/** Returns the anchor on the edge of `viewport` at which `overlay` covers the smallest area of `boxes`. */
export function findOverlayAnchor(boxes: Box[], overlay: Size, viewport: Size): Anchor {
  const centreX = { left: overlay.width / 2, right: viewport.width - overlay.width / 2 };
  const centreY = {
    top: overlay.height / 2,
    middle: viewport.height / 2,
    bottom: viewport.height - overlay.height / 2,
  };
  const getCoveredArea = ({ horizontal, vertical }: Anchor): number =>
    boxes
      .map((box) => overlapOf(box, { x: centreX[horizontal], y: centreY[vertical], ...overlay }))
      .reduce((area, { width, height }) => area + width * height, 0);
  return ANCHORS.reduce((best, anchor) => (getCoveredArea(anchor) < getCoveredArea(best) ? anchor : best));
}
