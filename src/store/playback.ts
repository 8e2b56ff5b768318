import { create } from 'zustand';

import { clamp } from '@/animation/geometry';
import type { Message } from '@/i18n/message';
import { SPEEDS, type Settings } from '@/services/storage/records';
import type { StructureKind } from '@/structures';
import type { Refusal } from '@/structures/core/operation';
import type { Step } from '@/structures/core/runner';
import type { Snapshot } from '@/structures/core/structure';

import { useSettings } from './settings';

/** What the canvas plays. Its result is already saved, so playing it changes nothing. */
interface Reel {
  kind: StructureKind;
  /** The picture before, then one for each step. */
  snapshots: Snapshot[];
  /** Empty for a change with nothing to explain, such as undo, which just glides into place. */
  steps: Step[];
}

/** A sentence that stands in for the step's until the next action. */
export interface Notice {
  message: Message;
  reason?: Refusal['reason'];
}

export interface Playback {
  reel: Reel | null;
  /** Anything but `rest` locks the controls and shuts the ad gate. */
  status: 'rest' | 'playing' | 'paused';
  /** The snapshot that is shown, or being moved to. */
  position: number;
  /** How the picture gets to `position`. */
  approach: 'glide' | 'jump' | 'freeze';
  /** Goes up each time a reel starts from its beginning. */
  take: number;
  /** Null until the learner changes it from the default in Settings. */
  speed: Settings['speed'] | null;
  notice: Notice | null;
  /** How many of the newest log entries are held back, so as not to give the result away. */
  heldEntries: number;
  /** A locked control was tapped while paused. */
  isPointingAtSkip: boolean;
}

const CLOSED: Playback = {
  reel: null,
  status: 'rest',
  position: 1,
  approach: 'jump',
  take: 0,
  speed: null,
  notice: null,
  heldEntries: 0,
  isPointingAtSkip: false,
};

export const usePlayback = create<Playback>(() => CLOSED);
const { getState, setState } = usePlayback;

export const isBusy = ({ status }: Playback = getState()): boolean => status !== 'rest';
export const stepCount = ({ reel }: Playback = getState()): number => reel?.steps.length ?? 0;
export const currentStep = ({ reel, position }: Playback): Step | undefined => reel?.steps[position - 1];
export const speedOf = ({ speed }: Playback): Settings['speed'] => speed ?? useSettings.getState().speed;

function move(changes: Partial<Playback>): void {
  setState({
    notice: null,
    isPointingAtSkip: false,
    ...(changes.status === 'rest' && { heldEntries: 0 }),
    ...changes,
  });
}

const fromTheTop = (): Partial<Playback> => ({ position: 1, approach: 'glide', take: getState().take + 1 });

/** A reel opens on what the learner is looking at, so nothing jumps when it starts. */
function openingFor(kind: StructureKind, state: unknown): Snapshot {
  const { reel } = getState();
  return reel?.kind === kind ? reel.snapshots[reel.snapshots.length - 1] : { state, tones: {} };
}

export function playSteps(kind: StructureKind, before: unknown, steps: Step[], heldEntries: number): void {
  const reel = { kind, steps, snapshots: [openingFor(kind, before), ...steps] };
  move({ ...fromTheTop(), reel, status: 'playing', heldEntries });
}

export function glide(kind: StructureKind, before: unknown, after: unknown, notice: Notice | null): void {
  const reel = { kind, steps: [], snapshots: [openingFor(kind, before), { state: after, tones: {} }] };
  move({ ...fromTheTop(), reel, notice });
}

export const announce = (notice: Notice): void => move({ notice });

export const closePlayback = (): void => setState(CLOSED);

/** The clock calls this when the picture has reached `position` and its sentence has had time to be read. */
export function advance(): void {
  const { status, position } = getState();
  if (status === 'rest') return;
  if (position === stepCount()) move({ status: 'rest' });
  else if (status === 'playing') move({ position: position + 1 });
}

export function pause(): void {
  if (getState().status === 'playing') move({ status: 'paused', approach: 'freeze' });
}

export function togglePlay(): void {
  const { status } = getState();
  if (status === 'playing') pause();
  else if (status === 'paused') move({ status: 'playing', approach: 'glide' });
  else if (stepCount() > 0) move({ ...fromTheTop(), status: 'playing' });
}

/** `freeze` is for scrubbing, where the finger moves the picture. */
export function seek(target: number, approach: Playback['approach']): void {
  const last = stepCount();
  if (last === 0) return;
  const position = clamp(target, 0, last);
  const isOver = position === last && (approach === 'jump' || (approach === 'glide' && !isBusy()));
  move({ position, approach, status: isOver ? 'rest' : 'paused' });
}

export const stepBy = (steps: number): void => seek(getState().position + steps, 'glide');
export const rewind = (): void => seek(0, 'jump');
export const skip = (): void => seek(stepCount(), 'jump');

export function cycleSpeed(): void {
  setState({ speed: SPEEDS[(SPEEDS.indexOf(speedOf(getState())) + 1) % SPEEDS.length] });
}

export function pointAtSkip(): void {
  if (getState().status === 'paused') setState({ isPointingAtSkip: true });
}
