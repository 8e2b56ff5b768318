import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Glyph } from '@/components/Glyph';
import {
  GraduationCapIcon,
  LightbulbIcon,
  PlayIcon,
  ThumbsUpIcon,
  TimerIcon,
  TriangleAlertIcon,
} from '@/components/icons';
import { Pill } from '@/components/Pill';
import { ReadingPage } from '@/components/ReadingPage';
import { Tile } from '@/components/TileRow';
import { useTranslator } from '@/i18n/useTranslator';
import type { ScreenProps } from '@/navigation/routes';
import { playExample } from '@/store/edits';
import { skip } from '@/store/playback';
import { structureOf } from '@/structures';
import { space } from '@/theme/tokens';

import { Figure } from './Figure';
import { sectionsOf } from './markdown';
import { Prose } from './Prose';

/** After the overview: complexity, advantages, disadvantages, applications, exams. */
const SECTION_ICONS = [TimerIcon, ThumbsUpIcon, TriangleAlertIcon, LightbulbIcon, GraduationCapIcon];

export function ExplanationScreen({ navigation, route }: ScreenProps<'Explanation'>): ReactNode {
  const { t, locale } = useTranslator();
  const structure = structureOf(route.params.kind);
  const { kind, glyph, group, showcase, texts, explanation } = structure;
  const [overview, ...sections] = sectionsOf(explanation[locale]);

  const watch = (): void => {
    // An operation may have been left paused on the way here.
    skip();
    playExample(kind, showcase.example);
    navigation.popTo('Visualizer', { kind });
  };

  return (
    <ReadingPage testID="explanation">
      <View style={styles.row}>
        <Tile picture={<Glyph path={glyph} />} />
        <Pill text={t(`home.${group}`)} />
      </View>
      <View style={styles.opening}>
        <AppText variant="display" heading={1}>
          {texts[locale].name}
        </AppText>
        <AppText weight="bold" color="brand" heading={2}>
          {overview.title}
        </AppText>
        <Prose markdown={overview.body} />
      </View>
      <Figure structure={structure} />

      {sections.map(({ title, body }, index) => (
        <View key={title} style={styles.section}>
          <View style={styles.row}>
            <Tile icon={SECTION_ICONS[index]} />
            <AppText variant="section" heading={2} style={styles.title}>
              {title}
            </AppText>
          </View>
          <Prose markdown={body} />
        </View>
      ))}

      <ActionButton
        testID="watch-showcase"
        emphasis="main"
        icon={PlayIcon}
        label={t('explanation.watch')}
        onPress={watch}
        style={styles.watch}
      />
    </ReadingPage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  opening: { gap: space.sm, marginTop: -space.sm },
  section: { gap: 12, marginTop: space.sm },
  title: { flex: 1 },
  watch: { marginTop: space.sm, minHeight: 52 },
});
