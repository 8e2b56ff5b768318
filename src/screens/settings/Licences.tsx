import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import licences from '../../../assets/generated/licences.json';

export function Licences(): ReactNode {
  const styles = useStyles();
  const [openName, setOpenName] = useState<string>();
  return (
    <View>
      {licences.map(({ name, licence, text }) => (
        <View key={name} style={styles.entry}>
          <Touchable
            testID="licence"
            aria-expanded={name === openName}
            onPress={() => setOpenName(name === openName ? undefined : name)}
            style={styles.row}
          >
            <AppText script="en" style={styles.name}>
              {name}
            </AppText>
            <Pill text={licence} style={styles.licence} />
          </Touchable>
          {name === openName && (
            <AppText variant="caption" script="en" color="textSecond" selectable style={styles.text}>
              {text}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  entry: { borderTopWidth: 1, borderColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  licence: { maxWidth: '45%' },
  text: { paddingBottom: space.md },
}));
