import { usableSize } from '@/animation/camera';
import { clamp, mixPoints, type Point } from '@/animation/geometry';
import { viaLane } from '@/animation/routes';
import type { Scene, SceneShape } from '@/animation/scene';

import type { Item } from '../core/item';
import type { LayoutContext, Snapshot } from '../core/structure';
import { outputStrip, stripHeight } from '../layout/outputStrip';
import { caption, itemShape, marker, MARKER_BAND, slot } from '../layout/shapes';
import {
  alongLane,
  BEND_RADIUS,
  CELL,
  HALF_LANE,
  innerEdgeAt,
  LANE,
  LANE_RIGHT,
  PLACES,
  WAY_IN,
  WAY_OUT,
} from './lane';
import { say, type Queue, type QueueCue } from './model';

const LANE_EDGE = BEND_RADIUS + HALF_LANE;
const LEFT = WAY_OUT.x - CELL.width / 2 - 4;
/** The height of the lane between the front marker and the output strip. It shrinks if the scene would overflow. */
const EXIT_LANE_HEIGHT = 26;
const SIGN_OFFSET = CELL.height / 2 + 12;

export function layout(
  { state, tones, cue = {} }: Snapshot<Queue, QueueCue>,
  { viewport, translate }: LayoutContext,
): Scene {
  const { items, outputs } = state;
  const { entering, leaving, isLeaning, frontAt } = cue;
  const first = frontAt === undefined ? 0 : 1;
  const rear = first + items.length - (entering ? 0 : 1);
  const onLane = (item: Item, place: Point): SceneShape =>
    itemShape(item, { ...place, ...CELL }, tones, { motion: { route: alongLane } });

  const shapes = [
    caption(
      'out',
      translate(say('wayOut')),
      { x: WAY_OUT.x + 2, y: WAY_OUT.y + SIGN_OFFSET },
      { pointing: 'left' },
    ),
    caption(
      'in',
      translate(say('wayIn')),
      { x: WAY_IN.x - 2, y: WAY_IN.y - SIGN_OFFSET },
      { pointing: 'right' },
    ),
    ...PLACES.map((place, index) =>
      index >= first && index < first + items.length
        ? onLane(items[index - first], isLeaning && index === 0 ? mixPoints(place, WAY_OUT, 0.4) : place)
        : slot(`slot.${index}`, { ...place, ...CELL }, tones),
    ),
  ];
  if (entering) shapes.push(onLane(entering, WAY_IN));
  if (leaving) shapes.push(onLane(leaving, WAY_OUT));
  if (rear >= 0) {
    shapes.push(
      marker('front', 'front', { x: PLACES[frontAt ?? 0].x, y: -LANE_EDGE - 1 }, 'down'),
      marker('rear', 'rear', ...innerEdgeAt(PLACES[rear])),
    );
  }

  const strip = { title: translate(say('outputs')), items: outputs, width: LANE_RIGHT - LEFT - 4 };
  const markerTop = -LANE_EDGE - MARKER_BAND - 4;
  const freeHeight = usableSize(viewport).height - (LANE_EDGE - markerTop) - stripHeight(strip);
  const stripBottom = markerTop - clamp(freeHeight, 0, EXIT_LANE_HEIGHT);
  const arrival = { route: viaLane(stripBottom + EXIT_LANE_HEIGHT / 2) };
  shapes.push(...outputStrip(strip, { x: LEFT + 4, y: stripBottom - stripHeight(strip) }, tones, arrival));

  const isBare = rear < 0 && outputs.length === 0;
  return {
    shapes,
    links: LANE,
    room: {
      left: LEFT,
      right: LANE_RIGHT + 2,
      top: -LANE_EDGE - (isBare ? 0 : MARKER_BAND + 1),
      bottom: LANE_EDGE,
    },
    focus: shapes.find(({ tone }) => tone !== 'idle'),
  };
}
