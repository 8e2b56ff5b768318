import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/Glyph';
import { ChevronRightIcon } from '@/components/icons';
import { PanelButton } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { ThemedIcon } from '@/components/ThemedIcon';
import { TileRow } from '@/components/TileRow';
import { useTranslator } from '@/i18n/useTranslator';
import { useWorkspaces } from '@/store/workspaces';
import type { RegisteredStructure } from '@/structures';
import { space } from '@/theme/tokens';

import { Thumbnail } from './Thumbnail';

interface StructureCardProps {
  structure: RegisteredStructure;
  hasPicture: boolean;
  onPress: () => void;
}

export function StructureCard({ structure, hasPicture, onPress }: StructureCardProps): ReactNode {
  const { t, locale } = useTranslator();
  const { name, summary } = structure.texts[locale];
  const count = useWorkspaces((workspaces) => structure.size(workspaces[structure.kind].state));
  const spoken = [name, summary, ...(count > 0 ? [t('home.holds', { count })] : [])].join('. ');

  return (
    <PanelButton
      testID={`card-${structure.kind}`}
      aria-label={spoken}
      onPress={onPress}
      style={hasPicture ? styles.large : styles.small}
    >
      {hasPicture && <Thumbnail structure={structure} />}
      <TileRow picture={<Glyph path={structure.glyph} />} title={name} hint={summary}>
        <View style={styles.end}>
          {count > 0 && <Pill text={String(count)} />}
          {!hasPicture && <ThemedIcon icon={ChevronRightIcon} size={18} color="textQuiet" />}
        </View>
      </TileRow>
    </PanelButton>
  );
}

const styles = StyleSheet.create({
  small: { padding: space.sm },
  large: { flexGrow: 1, padding: 12, gap: 12 },
  end: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: -space.sm },
});
