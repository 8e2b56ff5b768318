import { overlapOf, type Box, type Size } from '@/animation/geometry';

interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

const BY_PREFERENCE: Corner[] = [
  { isLeft: false, isTop: false },
  { isLeft: false, isTop: true },
  { isLeft: true, isTop: false },
  { isLeft: true, isTop: true },
];

/** The corner of the canvas where something of this size covers least of the boxes. */
export function emptiestCorner(boxes: Box[], size: Size, viewport: Size): Corner {
  const coveredAt = ({ isLeft, isTop }: Corner): number => {
    const x = isLeft ? size.width / 2 : viewport.width - size.width / 2;
    const y = isTop ? size.height / 2 : viewport.height - size.height / 2;
    return boxes
      .map((box) => overlapOf(box, { x, y, ...size }))
      .reduce((area, { width, height }) => area + width * height, 0);
  };
  return BY_PREFERENCE.reduce((best, corner) => (coveredAt(corner) < coveredAt(best) ? corner : best));
}
