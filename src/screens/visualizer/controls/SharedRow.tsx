import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { CirclePlayIcon, TextCursorInputIcon } from '@/components/icons';
import { useTranslator } from '@/i18n/useTranslator';
import { isBusy, stepCount, usePlayback } from '@/store/playback';

import { Fields } from './Fields';
import { PlaybackBar } from './PlaybackBar';

/** The learner has called playback back for the finished operation. */
const useRecalled = create(() => false);

usePlayback.subscribe(({ reel, notice }, before) => {
  if (reel !== before.reel || (notice && notice !== before.notice)) useRecalled.setState(false);
});

/** On a short screen, playback takes the place of the fields while an operation plays. */
export function SharedRow({ isShared }: { isShared: boolean }): ReactNode {
  const isRecalled = useRecalled();
  const showsPlayback = (usePlayback(isBusy) || isRecalled) && isShared;
  // The fields stay mounted, or the one being typed in would lose the focus as the keyboard came up.
  return (
    <>
      <View style={showsPlayback && styles.away}>
        <Fields />
      </View>
      {isShared && (
        <View style={!showsPlayback && styles.away}>
          <PlaybackBar />
        </View>
      )}
    </>
  );
}

/** The button beside the narration that swaps the two once the operation is over. */
export function RowSwitch(): ReactNode {
  const { t } = useTranslator();
  const isRecalled = useRecalled();
  const canSwitch = usePlayback((playback) => !isBusy(playback) && stepCount(playback) > 0);
  if (!canSwitch) return null;
  return (
    <IconButton
      testID="toggle-playback"
      icon={isRecalled ? TextCursorInputIcon : CirclePlayIcon}
      label={t(isRecalled ? 'playback.showFields' : 'playback.showPlayback')}
      onPress={() => useRecalled.setState(!isRecalled)}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({ away: { display: 'none' }, switch: { marginLeft: -12 } });
