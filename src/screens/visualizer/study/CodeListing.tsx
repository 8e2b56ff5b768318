import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useSize } from '@/components/useSize';
import { writeCall } from '@/store/logEntries';
import { currentStep, usePlayback } from '@/store/playback';
import { listingOf } from '@/structures/core/listing';
import { useTextScale } from '@/theme/textScale';
import { radius, space, typeScale } from '@/theme/tokens';
import { themedStyles, useReducedMotion } from '@/theme/useTheme';

import { useStructureTexts, useVisualizer } from '../context';

const LINE_PADDING = 3;
const INDENT = 8;

/** The pseudocode of the operation being played, or of the first operation until one has been. */
export function CodeListing(): ReactNode {
  const styles = useStyles();
  const { structure } = useVisualizer();
  const lit = usePlayback((playback) => currentStep(playback)?.source?.line);
  const call = usePlayback(
    (playback) =>
      (currentStep(playback)?.source ?? playback.reel?.steps.find(({ source }) => source)?.source)?.call,
  );
  const { op, ...inputs } = call ?? { op: structure.operations[0].name };
  const lines = Object.entries(listingOf(useStructureTexts(), { op, ...inputs }));

  const scroller = useRef<ScrollView>(null);
  const [size, onLayout] = useSize();
  const animated = !useReducedMotion();
  const lineHeight = typeScale.small.line * useTextScale() + 2 * LINE_PADDING;
  const litOffset =
    (lines.findIndex(([name]) => name === lit) + 1.5) * lineHeight - (size?.height ?? Infinity) / 2;
  useEffect(() => scroller.current?.scrollTo({ y: Math.max(0, litOffset), animated }), [litOffset, animated]);

  return (
    <ScrollView
      ref={scroller}
      testID="code"
      tabIndex={0}
      onLayout={onLayout}
      contentContainerStyle={styles.listing}
    >
      <AppText weight="bold" color="brand" style={styles.line}>
        {writeCall(structure, op, inputs)}
      </AppText>
      {lines.map(([name, text]) => (
        <View
          key={name}
          testID={name === lit ? 'code-line-current' : 'code-line'}
          aria-current={name === lit}
          style={[styles.line, { paddingLeft: INDENT * (2 + text.search(/\S/)) }, name === lit && styles.lit]}
        >
          <AppText color={name === lit ? 'ink' : 'textSecond'} weight={name === lit ? 'semibold' : 'regular'}>
            {text.trimStart()}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ toneFills }) => ({
  listing: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  line: { paddingHorizontal: space.sm, paddingVertical: LINE_PADDING, borderRadius: radius.sm },
  lit: { backgroundColor: toneFills.active },
}));
