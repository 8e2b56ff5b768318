import { isRefusal, runCalls, type Step, type Trace } from './runner';
import type { NamedStructure } from './structure';

export interface ExampleRun {
  state: unknown;
  traces: Trace[];
  /** The sentence on what to watch for, then every step of every operation. */
  steps: Step[];
}

export function runExample(structure: NamedStructure, id: string): ExampleRun {
  const example = structure.examples.find((candidate) => candidate.id === id);
  if (!example) throw new Error(`${structure.kind} has no example named ${id}`);

  const start = runCalls(structure, structure.empty(), example.setup).state;
  const { state, outcomes } = runCalls(structure, start, example.play);
  const traces = outcomes.filter((outcome): outcome is Trace => !isRefusal(outcome));
  const say = { key: `${structure.kind}.examples.${id}.watch` };
  const introduction: Step = { state: start, tones: {}, say, cost: {}, brief: false };
  return { state, traces, steps: [introduction, ...traces.flatMap(({ steps }) => steps)] };
}

/** The moment of an example that stands for the whole structure, on Home and in its explanation. */
export function showcaseStep(structure: NamedStructure): Step {
  const { example, step } = structure.showcase;
  return runExample(structure, example).steps[step];
}
