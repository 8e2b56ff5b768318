import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/** A browser follows the end of a drag with a click within this time. */
const ECHO_MS = 150;

const dragThatNotesItsEnd = (time: SharedValue<number>): PanGesture =>
  Gesture.Pan()
    .minDistance(4)
    .onFinalize((_, wasDragged) => time.set(wasDragged ? Date.now() : 0));

/** For a control that can be both tapped and dragged: a drag never also counts as a tap. */
export function useTapOrDrag(onTap: () => void): { drag: PanGesture; onPress: () => void } {
  const lastDragAt = useSharedValue(0);
  return {
    drag: dragThatNotesItsEnd(lastDragAt),
    onPress() {
      if (Math.abs(Date.now() - lastDragAt.get()) > ECHO_MS) onTap();
    },
  };
}
