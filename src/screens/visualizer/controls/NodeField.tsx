import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ChevronDownIcon } from '@/components/icons';
import { useFieldStyles } from '@/components/TextField';
import { ThemedIcon } from '@/components/ThemedIcon';
import { Touchable } from '@/components/Touchable';
import { useTranslator } from '@/i18n/useTranslator';
import { endsAmong, enter, nodeLabels, useForms } from '@/store/form';
import { radius, space } from '@/theme/tokens';

import { useVisualizer, useWorkspace } from '../context';

/** One end of an edge, picked from the nodes that exist. */
export function NodeField({ field }: { field: 'a' | 'b' }): ReactNode {
  const fieldStyles = useFieldStyles();
  const { t } = useTranslator();
  const { kind } = useVisualizer().structure;
  const [isOpen, setOpen] = useState(false);
  const labels = nodeLabels(
    kind,
    useWorkspace(({ state }) => state),
  );
  const picked = useForms((forms) => endsAmong(labels, forms[kind].texts)[field]);
  const name = t(`fields.${field}`);

  const choose = (label: string): void => {
    enter(kind, field, label);
    setOpen(false);
  };

  return (
    <>
      <Touchable
        testID={`field-${field}`}
        aria-label={`${name} ${picked}`}
        onPress={() => setOpen(true)}
        style={[fieldStyles.box, styles.field]}
      >
        <AppText variant="caption" weight="semibold" color="textSecond" style={fieldStyles.label}>
          {name}
        </AppText>
        <AppText
          variant="section"
          weight="semibold"
          color={picked ? 'text' : 'textSecond'}
          style={styles.picked}
        >
          {picked || '–'}
        </AppText>
        <ThemedIcon icon={ChevronDownIcon} size={18} color="textSecond" />
      </Touchable>
      {isOpen && (
        <BottomSheet
          title={t('fields.pickNode')}
          subtitle={t(picked ? 'fields.pickNodeHint' : 'fields.noNodes')}
          onClose={() => setOpen(false)}
        >
          <View style={styles.choices}>
            {labels.map((label) => (
              <ActionButton
                key={label}
                testID={`choice-${label}`}
                label={label}
                textVariant="section"
                emphasis={label === picked ? 'running' : 'plain'}
                onPress={() => choose(label)}
                style={styles.choice}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 140, paddingRight: 12 },
  picked: { flex: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { minWidth: 54, minHeight: 54, paddingHorizontal: 0, borderRadius: radius.pill },
});
