import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/animation/geometry';
import { CanvasBoundary } from '@/canvas/CanvasBoundary';
import { Picture } from '@/canvas/Picture';
import { useShowcase } from '@/canvas/useShowcase';
import { Panel } from '@/components/Panel';
import { Sentence } from '@/components/Sentence';
import { useSize } from '@/components/useSize';
import { useTranslator } from '@/i18n/useTranslator';
import type { RegisteredStructure } from '@/structures';
import { showcaseStep } from '@/structures/core/example';
import { space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

function Still({ structure, size }: { structure: RegisteredStructure; size: Size }): ReactNode {
  const { t, locale } = useTranslator();
  const timeline = useShowcase(structure, size);
  const progress = useSharedValue(1);
  return (
    <View
      role="img"
      accessible
      aria-label={t('explanation.figure', { name: structure.texts[locale].name })}
      style={size}
    >
      <Picture timeline={timeline} progress={progress} />
    </View>
  );
}

/** One moment of an example, drawn by the same painters as the Visualizer, over its sentence. */
export function Figure({ structure }: { structure: RegisteredStructure }): ReactNode {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  return (
    <Panel testID="figure">
      <View onLayout={onLayout} style={styles.picture}>
        <CanvasBoundary>{size && <Still structure={structure} size={size} />}</CanvasBoundary>
      </View>
      <Sentence
        message={showcaseStep(structure).say}
        variant="caption"
        color="textSecond"
        style={styles.caption}
      />
    </Panel>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  picture: { height: 260, marginVertical: space.sm, overflow: 'hidden' },
  caption: { padding: 12, borderTopWidth: 1, borderColor: colors.divider },
}));
