import { clamp, type Size } from '@/animation/geometry';
import { space, TABLET_WIDTH } from '@/theme/tokens';

export type StudyTab = 'log' | 'code' | 'adjacency';

export interface Circumstances extends Size {
  textScale: number;
  isKeyboardUp: boolean;
  /** The drawer's tab, while it is open. */
  openTab: StudyTab | null;
}

/** Which parts of the Visualizer are on screen, and where. */
export interface Arrangement {
  /** The controls stand beside the drawing, not under it. */
  isSideBySide: boolean;
  /** Code and log are always open, as a column or a row of panes, or else in the drawer. */
  study: 'column' | 'row' | 'drawer' | 'none';
  /** `shared` means that playback and the fields take turns in one row. */
  playback: 'own' | 'shared' | 'none';
  hasFields: boolean;
  hasOperations: boolean;
  hasNarration: boolean;
  /** Not everything fits, so the drawing keeps its height and the page scrolls. */
  scrolls: boolean;
  drawerHeight: number;
  /** The open drawer pushes the rest up instead of covering it. */
  isDrawerDocked: boolean;
}

const LARGE_TEXT = 1.3;
const TALL_PHONE = 700;
const SHORTEST_PHONE = 540;
/** Heights, less a docked drawer, that leave the drawing enough with the fields or the buttons in view. */
const ROOM_FOR_FIELDS = 610;
const ROOM_FOR_OPERATIONS = 520;

/** The top bar, playback and a banner, which a drawer beside the drawing leaves in view. */
const AROUND_CORNER_DRAWER = 164;

const isWide = ({ width, height }: Size): boolean => width > height && width >= 560;

export const controlsWidthIn = (frame: Size): number =>
  isWide(frame) ? clamp(frame.width * 0.39, 320, 420) : frame.width - 2 * space.md;

export function arrange({ width, height, textScale, isKeyboardUp, openTab }: Circumstances): Arrangement {
  const isSideBySide = isWide({ width, height });
  const isTablet = Math.min(width, height) >= TABLET_WIDTH - (isSideBySide ? 40 : 0);
  const hasLargeText = textScale > LARGE_TEXT;
  const hasPanes = isTablet && !hasLargeText;
  const followsDrawing = openTab === 'code' || (openTab === 'adjacency' && height >= TALL_PHONE);
  const isDrawerDocked = followsDrawing && !hasPanes && !isSideBySide && !isKeyboardUp;
  const coveringHeight = isSideBySide ? height - AROUND_CORNER_DRAWER : height * 0.52;
  const drawerHeight = isDrawerDocked ? Math.min(224, height * 0.27) * textScale : coveringHeight;
  const scrolls = hasLargeText || (!isKeyboardUp && height < (isSideBySide ? 300 : SHORTEST_PHONE));
  const spare = isDrawerDocked && !scrolls ? height - drawerHeight : Infinity;
  const sharesRow = !isSideBySide && !isDrawerDocked && !scrolls && height < TALL_PHONE;

  return {
    isSideBySide,
    study: isKeyboardUp ? 'none' : !hasPanes ? 'drawer' : isSideBySide ? 'column' : 'row',
    playback: isKeyboardUp ? 'none' : sharesRow ? 'shared' : 'own',
    hasFields: spare >= ROOM_FOR_FIELDS,
    hasOperations: spare >= ROOM_FOR_OPERATIONS,
    hasNarration: !isKeyboardUp,
    scrolls,
    drawerHeight,
    isDrawerDocked,
  };
}
