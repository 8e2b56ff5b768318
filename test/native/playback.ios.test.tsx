import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { Easel } from '@/canvas/Easel';
import { perform } from '@/store/perform';
import { cycleSpeed, isBusy, usePlayback } from '@/store/playback';

import { OPERATIONS } from '../../dev/driver/operations';
import { TYPICAL, upTo } from '../../dev/driver/payloads';
import { stored } from '../standIns/storage';
import { launchApp, layOutCanvas, tap } from './launchApp';

jest.mock('@/canvas/Easel', () => ({ Easel: jest.fn(() => null), loadEngine: async () => {} }));

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** A step's motion at 2×, and a few frames to spare. */
const MOTION_MS = 320;

async function playTo(step) {
  for (let tries = 0; tries < 10 && usePlayback.getState().position < step; tries++) await pass(100);
}

test.each(Object.entries(OPERATIONS))(
  'every step of the %s is the same however it is reached',
  async (kind, operations) => {
    await launchApp({ link: `nodori://${kind}`, payloads: { [kind]: TYPICAL[kind] } });
    await layOutCanvas();
    await tap('drawer-handle');
    await tap('tab-code');
    act(cycleSpeed);

    const [stage, code, back, forward] = ['stage', 'code', 'step-back', 'step-forward'].map((id) =>
      screen.getByTestId(id),
    );
    const track = within(screen.getByTestId('scrubber')).UNSAFE_getByType(GestureDetector);
    act(() => track.props.children.props.onLayout({ nativeEvent: { layout: { width: 1018, height: 44 } } }));

    const look = () => ({
      picture: Easel.mock.lastCall[0].frame.get(),
      words: [
        ...within(stage).getAllByTestId(/^(narration|cost)$/),
        within(code).getByTestId('code-line-current'),
      ].map(textOf),
    });
    async function reach(steps, goTo) {
      const seen = [];
      for (const step of steps) {
        await goTo(step);
        await pass(0);
        await pass(MOTION_MS);
        seen[step - 1] = look();
      }
      return seen;
    }

    for (const [op, entries = {}] of operations) {
      await act(async () =>
        perform(
          kind,
          op,
          Object.fromEntries(Object.entries(entries).map(([name, entry]) => [name, `${entry}`])),
        ),
      );
      const saved = [...stored];
      const { reel } = usePlayback.getState();
      const steps = upTo(reel.steps.length).map((index) => index + 1);

      const played = await reach(steps, playTo);
      expect(
        await reach([...steps].reverse(), (step) => step < steps.length && fireEvent.press(back)),
      ).toEqual(played);
      fireEvent.press(back);
      await pass(MOTION_MS);
      expect(await reach(steps, () => fireEvent.press(forward))).toEqual(played);
      const scrubTo = (step) =>
        act(async () =>
          fireGestureHandler(track.props.gesture, [{ x: 9 + (1000 * (step - 0.2)) / steps.length }]),
        );
      expect(await reach(steps, scrubTo)).toEqual(played);
      expect([isBusy(), ...stored]).toEqual([false, ...saved]);
    }
  },
);
