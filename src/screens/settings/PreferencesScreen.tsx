import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import {
  ChevronRightIcon,
  GaugeIcon,
  InfoIcon,
  LanguagesIcon,
  SunMoonIcon,
  WindIcon,
} from '@/components/icons';
import { Panel, PanelButton } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { ReadingPage } from '@/components/ReadingPage';
import { Segmented } from '@/components/Segmented';
import { ThemedIcon } from '@/components/ThemedIcon';
import { TileRow } from '@/components/TileRow';
import { useTranslator } from '@/i18n/useTranslator';
import type { ScreenProps } from '@/navigation/routes';
import { useDeviceReducedMotion } from '@/platform/useDeviceReducedMotion';
import { APPEARANCES, SPEEDS } from '@/services/storage/records';
import { changeSettings, useSettings } from '@/store/settings';

import { ClearAll } from './ClearAll';
import { Switch } from './Switch';

export function PreferencesScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslator();
  const { speed, reducedMotion, appearance } = useSettings();
  const isReducedByDevice = useDeviceReducedMotion();

  return (
    <ReadingPage testID="settings">
      <View>
        <AppText variant="display" heading={1}>
          {t('settings.title')}
        </AppText>
        <AppText variant="body" color="textSecond">
          {t('settings.subtitle')}
        </AppText>
      </View>

      <Panel style={styles.card}>
        <TileRow icon={GaugeIcon} title={t('settings.speed')} hint={t('settings.speedHint')} />
        <Segmented
          testID="speed"
          label={t('settings.speed')}
          options={SPEEDS}
          selected={speed}
          labelOf={(option) => `${option}×`}
          onSelect={(option) => changeSettings({ speed: option })}
        />
      </Panel>

      <PanelButton
        testID="reduced-motion"
        role="switch"
        aria-checked={reducedMotion}
        onPress={() => changeSettings({ reducedMotion: !reducedMotion })}
        style={styles.card}
      >
        <TileRow
          icon={WindIcon}
          title={t('settings.reducedMotion')}
          hint={t(isReducedByDevice ? 'settings.reducedByDevice' : 'settings.reducedMotionHint')}
        >
          <Switch isOn={reducedMotion} />
        </TileRow>
      </PanelButton>

      <Panel style={styles.card}>
        <TileRow icon={SunMoonIcon} title={t('settings.appearance')} hint={t(`settings.${appearance}Hint`)} />
        <Segmented
          testID="appearance"
          label={t('settings.appearance')}
          options={APPEARANCES}
          selected={appearance}
          labelOf={(option) => t(`settings.${option}`)}
          onSelect={(option) => changeSettings({ appearance: option })}
        />
      </Panel>

      <Panel testID="language" accessible style={styles.card}>
        <TileRow icon={LanguagesIcon} title={t('settings.language')} hint={t('settings.languageHint')}>
          <Pill text={t('settings.languageName')} />
        </TileRow>
      </Panel>

      <PanelButton testID="open-about" onPress={() => navigation.navigate('About')} style={styles.card}>
        <TileRow icon={InfoIcon} title={t('about.title')} hint={t('settings.aboutHint')}>
          <ThemedIcon icon={ChevronRightIcon} size={18} color="textQuiet" />
        </TileRow>
      </PanelButton>

      <ClearAll />
    </ReadingPage>
  );
}

const styles = StyleSheet.create({ card: { padding: 12, gap: 10 } });
