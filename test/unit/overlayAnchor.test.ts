import { findOverlayAnchor } from '@/canvas/overlayAnchor';

const VIEWPORT = { width: 320, height: 260 };
const OVERLAY = { width: 160, height: 52 };
const TOP_ROW = { x: 160, y: 20, width: 320, height: 20 };
const BOTTOM_ROW = { ...TOP_ROW, y: 240 };
const RIGHT_COLUMN = { x: 300, y: 130, width: 20, height: 260 };

test.each([
  ['an empty canvas', [], { horizontal: 'right', vertical: 'bottom' }],
  ['a bottom row', [BOTTOM_ROW], { horizontal: 'right', vertical: 'top' }],
  ['a right column', [RIGHT_COLUMN], { horizontal: 'left', vertical: 'bottom' }],
  ['a top and a bottom row', [TOP_ROW, BOTTOM_ROW], { horizontal: 'right', vertical: 'middle' }],
])('with %s, the overlay takes the first free anchor', (_, boxes, expected) => {
  expect(findOverlayAnchor(boxes, OVERLAY, VIEWPORT)).toEqual(expected);
});
