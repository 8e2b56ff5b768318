import type { ReactNode } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { DicesIcon, DiffIcon } from '@/components/icons';
import { TextField } from '@/components/TextField';
import { useTranslator } from '@/i18n/useTranslator';
import { enter, submit, suggest, useForms } from '@/store/form';
import { flipSign } from '@/structures/input/parse';
import { useTextScale } from '@/theme/textScale';
import { TOUCH_TARGET } from '@/theme/tokens';

import { useVisualizer } from '../context';

type TypedFieldName = 'value' | 'index' | 'key';

const KEYBOARDS: Record<TypedFieldName, KeyboardTypeOptions> = {
  value: Platform.OS === 'android' ? 'numeric' : 'number-pad',
  index: 'number-pad',
  key: 'default',
};

/** The room that a field's label and text need, before its buttons. */
const TEXT_ROOM = 92;

/** `isMain` marks the field that the first operation inserts, which gets the dice and the spare width. */
export function TypedField({ field, isMain }: { field: TypedFieldName; isMain: boolean }): ReactNode {
  const { t } = useTranslator();
  const { kind, operations } = useVisualizer().structure;
  const text = useForms((forms) => forms[kind].texts[field]);
  const isInvalid = useForms((forms) => forms[kind].error?.field === field);
  const hasSign = field === 'value';
  const flexBasis = TEXT_ROOM * useTextScale() + (Number(hasSign) + Number(isMain)) * TOUCH_TARGET + 4;

  return (
    <TextField
      testID={`field-${field}`}
      label={t(`fields.${field}`)}
      value={text}
      isInvalid={isInvalid}
      keyboardType={KEYBOARDS[field]}
      returnKeyType="go"
      selectTextOnFocus
      onChangeText={(typed) => enter(kind, field, typed)}
      onSubmit={() => submit(kind, operations[0].name)}
      style={{ flexBasis, flexGrow: isMain ? 6 : 1, flexShrink: 1 }}
    >
      {hasSign && (
        <IconButton
          testID="flip-sign"
          icon={DiffIcon}
          size={18}
          color="textSecond"
          label={t('fields.flipSign')}
          onPress={() => enter(kind, field, flipSign(text))}
        />
      )}
      {isMain && (
        <IconButton
          testID="roll"
          icon={DicesIcon}
          size={20}
          color="textSecond"
          label={t('fields.roll')}
          onPress={() => suggest(kind, field)}
        />
      )}
    </TextField>
  );
}
