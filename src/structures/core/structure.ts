import type { Point, Size } from '@/animation/geometry';
import type { Scene } from '@/animation/scene';
import type { Locale, Message, Template } from '@/i18n/message';

import type { Call, FieldName, Inputs, Operation, Tones } from './operation';

/** A structure at one moment of an operation. Its state may break the structure's rules. */
export interface Snapshot<State = unknown, Cue = unknown> {
  state: State;
  tones: Tones;
  cue?: Cue;
}

export interface LayoutContext {
  viewport: Size;
  translate: (message: Message) => string;
}

/** One element as a screen reader says it, and what tapping it puts in the fields. */
export interface ElementInfo {
  id: string;
  /** A second shape that shows the same element. */
  twinId?: string;
  description: Message;
  inputs: Partial<Inputs>;
}

export interface Example {
  id: string;
  /** Builds the starting state from an empty structure, unseen. */
  setup: Call[];
  play: Call[];
}

export interface StructureTexts {
  name: string;
  summary: string;
  emptyHint: string;
  /** The label of the button that opens the companion app. */
  companion?: string;
  /** Labels by the name of an operation or mode. */
  buttons: Record<string, string>;
  /** A second line for each mode in a menu. */
  modeHints?: Record<string, string>;
  say: Record<string, Template> & Record<'empty' | 'full', Template>;
  /** Pseudocode by the name of an operation or mode, then by the name of the line. */
  code: Record<string, Record<string, string>>;
  examples: Record<string, { title: string; watch: string }>;
}

export interface AdjacencyRow {
  label: string;
  neighbours: string[];
}

/** Returns a number from 0 up to 1, as `Math.random` does. */
export type Random = () => number;

/** The part of a structure that creates, measures and stores its state. */
export interface Model<State> {
  /** `previous` is the state being reset, for what a reset keeps. */
  empty(previous?: State): State;
  size(state: State): number;
  encode(state: State): unknown;
  /** Returns null unless the payload is well formed and keeps the structure's rules. */
  decode(payload: unknown): State | null;
}

/** All that the app knows about one kind of structure. */
export interface Structure<State = unknown, Cue = unknown> extends Model<State> {
  group: 'basic' | 'advanced';
  /** Its place within its group on Home. */
  position: number;
  /** SVG path data, stroked on a 24 × 24 grid. */
  glyph: string;
  capacity: number;
  fields: FieldName[];
  /** The inserting operation comes first. */
  operations: Operation<State, Cue>[];
  examples: Example[];
  /** The example that the explanation offers to play, and the step of it that makes the best picture. */
  showcase: { example: string; step: number };
  texts: Record<Locale, StructureTexts>;
  explanation: Record<Locale, string>;
  /** The path of the related screen in the companion app. */
  companionPath?: string;
  /** Its empty picture leaves the middle free, so the hint can lie over it. */
  hasRoomForHint?: boolean;

  layout(snapshot: Snapshot<State, Cue>, context: LayoutContext): Scene;
  /** The elements in reading order. */
  describe(state: State): ElementInfo[];
  /** Calls that build a random structure from an empty one. */
  randomCalls(random: Random): Call[];
  /** The call that adds one item of a typed list; the item is the first field's input. */
  listCall?(state: State): Call;
  /** A figure to show beside the size, such as the height. */
  fact?(state: State): Message | undefined;
  currentMode?(state: State): string;
  adjacency?(state: State): AdjacencyRow[];
  /** Keeps a dragged element at `place`, which is in fractions of the canvas. */
  pin?(state: State, id: string, place: Point): State;
}

/** A structure under the name that the registry gives it, which also scopes its messages. */
export interface NamedStructure<Kind extends string = string> extends Structure {
  kind: Kind;
}
