import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScaleIcon, ShieldCheckIcon } from '@/components/icons';
import { Logo } from '@/components/Logo';
import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { ReadingPage } from '@/components/ReadingPage';
import { TileRow } from '@/components/TileRow';
import { useTranslator } from '@/i18n/useTranslator';
import { space } from '@/theme/tokens';

import { Licences } from './Licences';

export function AboutScreen(): ReactNode {
  const { t } = useTranslator();
  return (
    <ReadingPage testID="about">
      <View style={styles.identity}>
        <Logo size={84} />
        <AppText variant="display" script="en" heading={1}>
          Nodori
        </AppText>
        <AppText color="textSecond" style={styles.centred}>
          {t('app.tagline')}
          {'\n'}
          {t('about.name')}
        </AppText>
        <Pill text={t('about.version', { version: Constants.expoConfig?.version ?? '' })} />
      </View>

      <Panel style={styles.card}>
        <TileRow icon={ShieldCheckIcon} title={t('about.privacy')} />
        <AppText variant="body" color="textSecond">
          {t('about.privacyBody')}
        </AppText>
      </Panel>

      <Panel style={styles.card}>
        <TileRow icon={ScaleIcon} title={t('about.licences')} />
        <AppText color="textSecond">{t('about.licencesBody')}</AppText>
        <Licences />
      </Panel>
    </ReadingPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm, paddingBottom: space.sm },
  centred: { textAlign: 'center' },
  card: { padding: space.md, gap: 10 },
});
