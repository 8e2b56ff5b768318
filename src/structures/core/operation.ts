import type { Tone } from '@/animation/scene';
import type { Message } from '@/i18n/message';

export interface Inputs {
  value: number;
  index: number;
  key: string;
  /** The labels of two graph nodes. */
  a: string;
  b: string;
  /** One of the operation's `modes`. */
  mode: string;
}

export type InputName = keyof Inputs;
export type FieldName = Exclude<InputName, 'mode'>;

/** An operation with its inputs, such as `{ op: 'push', value: 5 }`. */
export interface Call extends Partial<Inputs> {
  op: string;
}

export const COST_UNITS = ['comparisons', 'visits', 'swaps', 'shifts', 'links'] as const;
export type Cost = Partial<Record<(typeof COST_UNITS)[number], number>>;

/** Colours by the id of an element or link. Anything left out is idle. */
export type Tones = Partial<Record<string, Tone>>;

/** What an algorithm yields for each sentence, after changing its draft. */
export interface Beat<Cue> {
  say: Message;
  /** The name of a line in the operation's pseudocode. */
  line: string;
  /** Colours that stay for the rest of the operation. */
  mark?: Tones;
  /** Colours for this sentence only. */
  light?: Tones;
  cost?: Cost;
  /** What else the layout should show for this sentence, such as a value waiting to go in. */
  cue?: Cue;
  /** The sentence takes little time to read. */
  brief?: boolean;
}

export type Refusal =
  { reason: 'empty' | 'full'; message: Message } | { reason: 'input'; field: FieldName; message: Message };

/** `'failed'` follows a walk that could not do its job; `'full'` and refusals come before any beat. */
type Ending = 'failed' | 'full' | Refusal | void;

export type Script<Cue, Result = Ending> = Generator<Beat<Cue>, Result, void>;

export interface Operation<State, Cue> {
  name: string;
  /** In the order that the log writes them. */
  inputs: InputName[];
  /** An input whose field may be left blank. */
  optional?: FieldName;
  bigO: string;
  /** Set where `bigO` holds only on average. */
  isAverage?: boolean;
  /** How an empty structure refuses this: with a shake, or under one of the fields. */
  whenEmpty?: 'shake' | FieldName;
  /** Variants to pick from: in a menu, or on a toggle if the structure has a `currentMode`. */
  modes?: readonly string[];
  run(draft: State, inputs: Inputs): Script<Cue>;
}
