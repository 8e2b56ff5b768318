import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SettingsIcon } from '@/components/icons';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { useTranslator } from '@/i18n/useTranslator';
import type { ScreenProps } from '@/navigation/routes';
import { GROUPS, STRUCTURES } from '@/structures';
import { useTextScale } from '@/theme/textScale';
import { space, TABLET_WIDTH } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { AdSlot } from '../shell/AdSlot';
import { StructureCard } from './StructureCard';

const FOUR_COLUMN_WIDTH = 940;
/** On a phone on its side, pictures would push the names off the screen. */
const PICTURE_HEIGHT = 500;

export function CatalogScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  // Two or four, never three, so that each group of four fills its rows.
  const columns = width < TABLET_WIDTH ? 1 : width < FOUR_COLUMN_WIDTH * textScale ? 2 : 4;
  const gutter = columns === 1 ? 5 : space.sm;

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.brand}>
          <Logo size={40} />
          <AppText variant="display" script="en" heading={1} maxFontSizeMultiplier={1.3} style={styles.name}>
            Nodori
          </AppText>
          <IconButton
            testID="open-settings"
            icon={SettingsIcon}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
            style={styles.gear}
          />
        </View>
        <AppText variant="body" color="textSecond">
          {t('app.tagline')}
        </AppText>

        {GROUPS.map((group) => (
          <View key={group} style={{ marginTop: gutter * 3, gap: gutter * 1.5 }}>
            <AppText variant="section" heading={2}>
              {t(`home.${group}`)}
            </AppText>
            <View style={[styles.grid, { margin: -gutter }]}>
              {STRUCTURES.filter((structure) => structure.group === group).map((structure) => (
                <View key={structure.kind} style={{ width: `${100 / columns}%`, padding: gutter }}>
                  <StructureCard
                    structure={structure}
                    hasPicture={columns > 1 && height >= PICTURE_HEIGHT}
                    onPress={() => navigation.navigate('Visualizer', { kind: structure.kind })}
                  />
                </View>
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
      <AdSlot />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { width: '100%', maxWidth: 1280, alignSelf: 'center', padding: space.lg, paddingTop: space.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1, letterSpacing: -0.6 },
  gear: { backgroundColor: colors.tile },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
}));
