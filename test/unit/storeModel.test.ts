import { deepEqual, equal, ok } from 'node:assert';

import fc from 'fast-check';

import { translators } from '@/i18n/translator';
import { summaryOf } from '@/store/logEntries';
import { structureOf, STRUCTURES } from '@/structures';

import { anyCall, runs } from '../support/arbitraries';
import { faultyStorage } from '../support/faultyStorage';
import { launchStore, settle } from '../support/launchStore';
import { applyTo, hasReference } from '../support/reference';
import { viewOf, viewOfState } from '../support/viewOf';

const ACTIONS_PER_VISIT = 25;
const VISITS_PER_RUN = 8;
const KINDS = STRUCTURES.filter(hasReference).map(({ kind }) => kind);

const copy = (view) => JSON.parse(JSON.stringify(view));
const emptyView = (kind, mode) => viewOfState(structureOf(kind), structureOf(kind).empty({ mode }));
const freshModel = (kind) => ({ view: emptyView(kind), undos: [] });
const typed = ({ op, ...inputs }) =>
  Object.fromEntries(Object.entries(inputs).map(([name, input]) => [name, `${input}`]));

/** The real stores beside a plain model of what they should hold. */
class World {
  storage = faultyStorage();
  models = Object.fromEntries(KINDS.map((kind) => [kind, freshModel(kind)]));
  /** What a restart may find: every state since storage last caught up. */
  recoverable = new Set(KINDS.map((kind) => this.snapshotOf(kind)));
  adCallsDuringPlayback = 0;

  snapshotOf(kind, view = this.models[kind].view) {
    return JSON.stringify([kind, view]);
  }

  async launch() {
    const counted = (answer) => async () => {
      this.adCallsDuringPlayback += Number(this.app.isBusy());
      return answer;
    };
    this.storage = faultyStorage(Object.fromEntries(this.storage.disk));
    this.app = await launchStore(this.storage, {
      loadBanner: counted(() => null),
      loadInterstitial: counted({ show: counted() }),
    });
    for (const kind of KINDS) {
      const view = viewOf(kind, this.app.payloadOf(kind));
      ok(this.recoverable.has(this.snapshotOf(kind, view)), `${kind} came back as ${JSON.stringify(view)}`);
      this.models[kind] = { view, undos: [] };
    }
  }

  /** Does something in the app and, unless playback locks it out, the same in the model. */
  change(kind, inApp, inModel) {
    const model = this.models[kind];
    const wasLocked = this.app.isBusy();
    inApp();
    if (wasLocked) return;
    const view = inModel(copy(model.view));
    if (this.snapshotOf(kind, view) !== this.snapshotOf(kind))
      model.undos = [...model.undos, model.view].slice(-20);
    model.view = view;
  }

  check(kind) {
    const { app, storage } = this;
    const { position, reel } = app.usePlayback.getState();
    deepEqual(viewOf(kind, app.payloadOf(kind)), this.models[kind].view);
    ok(reel === null || position in reel.snapshots, 'playback is outside its reel');
    ok(app.workspaceOf(kind).log.length <= 100, 'the log is too long');
    ok(!(app.isBusy() && app.useBanner.getState().isVisible), 'a banner shows during playback');
    equal(this.adCallsDuringPlayback, 0);
    if (storage.waiting.length + storage.failedKeys.size === 0) this.recoverable.clear();
    for (const each of KINDS) this.recoverable.add(this.snapshotOf(each));
  }
}

const after = (kind, calls) => (view) => {
  for (const call of calls) applyTo(view, kind, call);
  return view;
};

const ACTIONS = {
  operate(world, kind, call) {
    world.change(kind, () => world.app.perform(kind, call.op, typed(call)), after(kind, [call]));
  },
  async operateAndSkip(world, kind, call) {
    world.app.skip();
    const logBefore = world.app.workspaceOf(kind).log;
    ACTIONS.operate(world, kind, call);
    world.app.skip();
    await settle();
    const { mode, waiting, failedKeys } = world.storage;
    const shouldHaveRetried =
      mode === 'working' && waiting.length === 0 && world.app.workspaceOf(kind).log !== logBefore;
    if (shouldHaveRetried) equal(failedKeys.size, 0);
  },
  control({ app }, _, [name, ...args]) {
    const before = app.useWorkspaces.getState();
    app[name](...args);
    equal(app.useWorkspaces.getState(), before, 'playback changed saved data');
  },
  playOut({ app }) {
    if (app.usePlayback.getState().status === 'paused') app.togglePlay();
    for (let tick = 0; tick <= app.stepCount(); tick++) app.advance();
    equal(app.isBusy(), false, 'the buttons did not come back');
    equal(app.usePlayback.getState().heldEntries, 0);
  },
  undo({ app, models }, kind) {
    if (!app.isBusy()) models[kind].view = models[kind].undos.pop() ?? models[kind].view;
    app.undo(kind);
  },
  reset(world, kind) {
    world.change(
      kind,
      () => world.app.reset(kind),
      ({ mode }) => emptyView(kind, mode),
    );
  },
  example(world, kind, { id, setup, play }) {
    const inModel = () => after(kind, [...setup, ...play])(emptyView(kind));
    world.change(kind, () => world.app.playExample(kind, id), inModel);
  },
  visit({ app }, kind, place) {
    app.changePlace(place);
    if (!place.kind) equal(app.isBusy(), false, 'playback outlived its screen');
    app.changePlace({ screen: 'Visualizer', kind });
  },
  clearAll(world) {
    world.app.clearAll();
    for (const kind of KINDS) world.models[kind] = freshModel(kind);
  },
  changeLanguage({ app }, kind, locale) {
    for (const entry of app.workspaceOf(kind).log.slice(0, 5))
      ok(translators[locale].plain(summaryOf(entry)));
  },
  askForBanner: ({ app }) => app.adGate.showBanner(),
  async restart(world, kind) {
    await world.launch();
    world.app.changePlace({ screen: 'Visualizer', kind });
  },
  changeStorage: ({ storage }, _, mode) => (storage.mode = mode),
  releaseWrites: ({ storage }, _, count) =>
    storage.waiting
      .splice(-count)
      .reverse()
      .forEach((release) => release()),
};

function anyVisit(kind) {
  const structure = structureOf(kind);
  const controls = [
    ...['advance', 'togglePlay', 'pause', 'skip', 'rewind', 'cycleSpeed', 'pointAtSkip'].map((name) => [
      name,
    ]),
    ...[-1, 1].map((steps) => ['stepBy', steps]),
    ...[-5, 1, 2, 99].map((step) => ['seek', step, 'freeze']),
  ];
  const weighted = {
    operateAndSkip: [24, anyCall(structure)],
    operate: [8, anyCall(structure)],
    control: [14, fc.constantFrom(...controls)],
    playOut: [5],
    undo: [6],
    reset: [1],
    example: [2, fc.constantFrom(...structure.examples)],
    visit: [3, fc.constantFrom({ screen: 'Home' }, { screen: 'Explanation', kind })],
    clearAll: [1],
    changeLanguage: [2, fc.constantFrom('en', 'ja')],
    askForBanner: [4],
    restart: [1],
    changeStorage: [4, fc.constantFrom('working', 'working', 'failing', 'slow')],
    releaseWrites: [5, fc.constantFrom(1, 99)],
  };
  const anyAction = fc.oneof(
    ...Object.entries(weighted).map(([name, [weight, argument = fc.constant(null)]]) => ({
      weight,
      arbitrary: fc.tuple(fc.constant(name), argument),
    })),
  );
  return fc.tuple(
    fc.constant(kind),
    fc.array(anyAction, { minLength: ACTIONS_PER_VISIT, maxLength: ACTIONS_PER_VISIT }),
  );
}

// 5,000 actions; `RUNS=200` makes it a million.
test('the stores agree with the model through any use, restart or storage fault', async () => {
  const anyRun = fc.array(fc.oneof(...KINDS.map(anyVisit)), {
    minLength: VISITS_PER_RUN,
    maxLength: VISITS_PER_RUN,
  });
  const agrees = async (visits) => {
    const world = new World();
    await world.launch();
    for (const [kind, actions] of visits) {
      world.app.changePlace({ screen: 'Home' });
      await settle();
      world.app.changePlace({ screen: 'Visualizer', kind });
      for (const [name, argument] of actions) {
        await ACTIONS[name](world, kind, argument);
        await settle();
        world.check(kind);
      }
    }
    await world.launch();
  };
  await fc.assert(fc.asyncProperty(anyRun, agrees), runs(25));
}, 3_600_000);
