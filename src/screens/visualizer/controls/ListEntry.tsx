import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { TextField } from '@/components/TextField';
import type { Message } from '@/i18n/message';
import { useTranslator } from '@/i18n/useTranslator';
import { addList } from '@/store/edits';
import { enterList, useForms } from '@/store/form';
import { TEXT_LIMIT, TEXT_TOO_LONG } from '@/structures/input/parse';
import { space } from '@/theme/tokens';

import { useVisualizer } from '../context';

/** Its text is kept in the store, so closing the sheet does not lose it. */
export function ListEntry({ onAdded }: { onAdded: () => void }): ReactNode {
  const { t } = useTranslator();
  const { kind, fields } = useVisualizer().structure;
  const text = useForms((forms) => forms[kind].list);
  const [errors, setErrors] = useState<Message[]>([]);

  const change = (typed: string): void => {
    const isTooLong = typed.length > TEXT_LIMIT;
    setErrors(isTooLong ? [TEXT_TOO_LONG] : []);
    if (!isTooLong) enterList(kind, typed);
  };
  const add = (): void => {
    const found = addList(kind, text);
    if (found.length > 0) return setErrors(found);
    enterList(kind, '');
    onAdded();
  };

  return (
    <>
      <View style={styles.row}>
        <TextField
          testID="field-list"
          label={t('examples.list')}
          placeholder={fields[0] === 'key' ? 'cat, dog, sun' : '50, 30, 70'}
          value={text}
          isInvalid={errors.length > 0}
          returnKeyType="go"
          onChangeText={change}
          onSubmit={add}
          style={styles.field}
        />
        <ActionButton testID="add-list" emphasis="main" label={t('examples.add')} onPress={add} />
      </View>
      {errors.length > 0 ? (
        <FieldError messages={errors} />
      ) : (
        <AppText variant="caption" color="textSecond">
          {t('examples.listHint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
});
