import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Segmented } from '@/components/Segmented';
import { submit, useForms } from '@/store/form';
import { space } from '@/theme/tokens';

import { usePlaybackLock, useStructureTexts, useVisualizer, useWorkspace } from '../context';
import { NodeField } from './NodeField';
import { TypedField } from './TypedField';

function ModeToggle({
  op,
  modes,
  selected,
}: {
  op: string;
  modes: readonly string[];
  selected: string;
}): ReactNode {
  const { kind } = useVisualizer().structure;
  const { buttons } = useStructureTexts();
  return (
    <Segmented
      testID="mode"
      label={buttons[op]}
      options={modes}
      selected={selected}
      labelOf={(mode) => buttons[mode]}
      onSelect={(mode) => submit(kind, op, mode)}
      {...usePlaybackLock()}
      style={styles.toggle}
    />
  );
}

export const Fields = memo(function Fields(): ReactNode {
  const { structure } = useVisualizer();
  const error = useForms((forms) => forms[structure.kind].error);
  const mode = useWorkspace(({ state }) => structure.currentMode?.(state));
  const toggled = structure.operations.find(({ modes }) => modes);

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        {structure.fields.map((field, index) =>
          field === 'a' || field === 'b' ? (
            <NodeField key={field} field={field} />
          ) : (
            <TypedField key={field} field={field} isMain={index === 0} />
          ),
        )}
        {mode && toggled?.modes && <ModeToggle op={toggled.name} modes={toggled.modes} selected={mode} />}
      </View>
      {error && <FieldError messages={[error.message]} />}
    </View>
  );
});

const styles = StyleSheet.create({
  fields: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  toggle: { minHeight: 48, alignContent: 'stretch' },
});
