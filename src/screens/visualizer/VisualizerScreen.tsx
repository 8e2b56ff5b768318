import { useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Screen } from '@/components/Screen';
import { useSafeFrame } from '@/components/useSafeFrame';
import type { ScreenProps } from '@/navigation/routes';
import { useKeyboard } from '@/platform/useKeyboard';
import { usePlayback } from '@/store/playback';
import { structureOf } from '@/structures';
import { useTextScale } from '@/theme/textScale';
import { space } from '@/theme/tokens';

import { AdSlot } from '../shell/AdSlot';
import { arrange, controlsWidthIn, type StudyTab } from './arrangement';
import { VisualizerContext } from './context';
import { OperationButtons } from './controls/OperationButtons';
import { PlaybackBar } from './controls/PlaybackBar';
import { RowSwitch, SharedRow } from './controls/SharedRow';
import { Stage } from './stage/Stage';
import { Drawer } from './study/Drawer';
import { StudyPanes } from './study/StudyPanes';
import { TopBar } from './TopBar';
import { usePlaybackEffects } from './usePlaybackEffects';

export function VisualizerScreen({ route }: ScreenProps<'Visualizer'>): ReactNode {
  const { kind } = route.params;
  const progress = useSharedValue(1);
  const visualizer = useMemo(() => ({ structure: structureOf(kind), progress }), [kind, progress]);
  const [openTab, setOpenTab] = useState<StudyTab | null>(null);

  const frame = useSafeFrame();
  const keyboard = useKeyboard();
  const textScale = useTextScale();
  const layout = arrange({ ...frame, textScale, isKeyboardUp: keyboard.isUp, openTab });
  const { isSideBySide, study, playback, scrolls } = layout;
  const controlsWidth = controlsWidthIn(frame);
  const page = useRef<ScrollView>(null);
  usePlaybackEffects(keyboard.isUp, page);

  // A link can open this screen a moment before another structure's playback is closed.
  if (usePlayback(({ reel }) => reel !== null && reel.kind !== kind)) return null;

  // On a phone on its side the drawing needs all the height, so playback joins the other controls.
  const isPlaybackUnderStage = !isSideBySide || study === 'column';
  const playbackBar = playback === 'own' && <PlaybackBar />;

  return (
    <VisualizerContext value={visualizer}>
      <Screen>
        <TopBar />
        <GestureHandlerRootView style={[styles.fill, { marginBottom: keyboard.overlap }]}>
          <ScrollView
            ref={scrolls ? page : null}
            scrollEnabled={scrolls}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.page,
              scrolls ? styles.grow : styles.fill,
              isSideBySide && styles.sideBySide,
            ]}
          >
            <View style={[styles.pane, scrolls && !isSideBySide ? styles.grow : styles.fill]}>
              <Stage
                hasNarration={layout.hasNarration}
                isNarrow={frame.width - (isSideBySide ? controlsWidth : 0) < 560 * textScale}
                keepsHeight={scrolls}
                narrationButton={playback === 'shared' && <RowSwitch />}
              />
              {isPlaybackUnderStage && playbackBar}
            </View>
            <View
              style={[
                styles.pane,
                isSideBySide && { width: controlsWidth },
                isSideBySide && study === 'drawer' && styles.overDrawer,
              ]}
            >
              {!isPlaybackUnderStage && playbackBar}
              {layout.hasFields && <SharedRow isShared={playback === 'shared'} />}
              {layout.hasOperations && <OperationButtons width={controlsWidth} />}
              {(study === 'column' || study === 'row') && <StudyPanes direction={study} />}
            </View>
          </ScrollView>
          {study === 'drawer' && (
            <Drawer
              openTab={openTab}
              onChange={setOpenTab}
              openHeight={layout.drawerHeight}
              isDocked={layout.isDrawerDocked}
              cornerWidth={isSideBySide ? controlsWidth : undefined}
            />
          )}
        </GestureHandlerRootView>
        {!keyboard.isUp && <AdSlot isUnderSheet={study === 'drawer' && !isSideBySide} />}
      </Screen>
    </VisualizerContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  page: { paddingHorizontal: space.md, paddingTop: 2, paddingBottom: space.sm, gap: 10 },
  sideBySide: { flexDirection: 'row', gap: space.md },
  pane: { gap: space.sm },
  overDrawer: { paddingBottom: space.xxl },
});
