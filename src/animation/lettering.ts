/** Nothing in a scene is lettered smaller than this. */
export const MIN_FONT_SIZE = 12;

/** The height of digits and capitals in the canvas face, in ems. */
export const CAP_HEIGHT = 0.745;

/** The characters that Skia draws, in Plus Jakarta Sans Bold. Labels with any other are native text. */
export const CANVAS_CHARACTERS =
  ' !"#$%&\'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]^_`abcdefghijklmnopqrstuvwxyz{|}~−×';

/** Their advances in thousandths of an em, so that layouts can measure text without a font. */
const ADVANCES = [
  178, 371, 498, 915, 647, 1046, 793, 311, 379, 379, 540, 660, 357, 600, 378, 506, 708, 403, 597, 611, 654,
  615, 602, 559, 632, 602, 378, 398, 660, 660, 660, 583, 927, 712, 691, 774, 740, 595, 586, 808, 733, 279,
  393, 679, 543, 893, 741, 878, 648, 878, 661, 647, 542, 718, 697, 1020, 661, 660, 571, 416, 506, 416, 660,
  663, 381, 580, 672, 608, 672, 612, 406, 652, 593, 252, 252, 577, 252, 924, 593, 652, 672, 672, 374, 514,
  413, 593, 566, 883, 558, 586, 481, 398, 395, 398, 660, 660, 660,
];
const JAPANESE_ADVANCE = 1000;
const EMOJI_ADVANCE = 1300;

function advanceOf(character: string): number {
  'worklet';
  const index = CANVAS_CHARACTERS.indexOf(character);
  if (index >= 0) return ADVANCES[index];
  return character >= '\u3000' && character <= '\u9fff' ? JAPANESE_ADVANCE : EMOJI_ADVANCE;
}

/** Exact for canvas text, and generous for native text. */
export function textWidth(text: string, fontSize: number): number {
  'worklet';
  let width = 0;
  for (const character of text) width += advanceOf(character);
  return (width * fontSize) / 1000;
}

export function isCanvasText(text: string): boolean {
  'worklet';
  for (const character of text) {
    if (!CANVAS_CHARACTERS.includes(character)) return false;
  }
  return true;
}
