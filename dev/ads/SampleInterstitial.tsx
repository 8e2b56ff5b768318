import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { XIcon } from '@/components/icons';
import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import companion from '@/constants/companion.json';
import { useTranslator } from '@/i18n/useTranslator';
import { space } from '@/theme/tokens';

import { AD_COPY } from './copy';
import { SortingBars } from './SortingBars';

export function SampleInterstitial({ onClose }: { onClose: () => void }): ReactNode {
  const { t, locale } = useTranslator();
  const copy = AD_COPY[locale];
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={copy.sample}
      onRequestClose={onClose}
    >
      <Screen>
        <View testID="ad-interstitial" style={styles.fill}>
          <View style={styles.bar}>
            <Pill text={copy.sample} />
            <ActionButton testID="ad-close" icon={XIcon} label={t('app.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.page}>
            <Panel style={styles.picture}>
              <SortingBars height={150} />
            </Panel>
            <AppText variant="label" script="en" color="brand">
              {companion.name}
            </AppText>
            <AppText variant="title" heading={1}>
              {copy.headline}
            </AppText>
            <AppText variant="body" color="textSecond">
              {copy.body}
            </AppText>
            <ActionButton emphasis="main" label={copy.carryOn} onPress={onClose} />
          </ScrollView>
        </View>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.md },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    gap: 12,
    padding: space.lg,
    paddingTop: 0,
  },
  picture: { alignItems: 'center', padding: space.xl, marginBottom: space.sm },
});
