import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { TrashIcon } from '@/components/icons';
import { useTranslator } from '@/i18n/useTranslator';
import { clearAll } from '@/store/edits';
import { space } from '@/theme/tokens';

export function ClearAll(): ReactNode {
  const { t } = useTranslator();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const confirm = (): void => {
    close();
    clearAll();
  };

  return (
    <>
      <ActionButton
        testID="clear-all"
        emphasis="danger"
        icon={TrashIcon}
        label={t('settings.clear')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <BottomSheet title={t('settings.clearTitle')} onClose={close}>
          <AppText variant="body" color="textSecond">
            {t('settings.clearBody')}
          </AppText>
          <View style={styles.answers}>
            <ActionButton testID="cancel" label={t('app.cancel')} onPress={close} style={styles.answer} />
            <ActionButton
              testID="confirm"
              emphasis="danger"
              icon={TrashIcon}
              label={t('settings.clearConfirm')}
              onPress={confirm}
              style={styles.answer}
            />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: space.sm },
  answer: { flexGrow: 1 },
});
