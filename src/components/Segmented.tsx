import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface SegmentedProps<T> extends Pick<TouchableProps, 'isDisabled' | 'onDisabledPress'> {
  label: string;
  options: readonly T[];
  selected: T;
  labelOf: (option: T) => string;
  onSelect: (option: T) => void;
  /** Each option's `testID` is this, a hyphen and the option. */
  testID: string;
  isTabs?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<T extends string | number>({
  label,
  options,
  selected,
  labelOf,
  onSelect,
  testID,
  isTabs,
  style,
  ...lock
}: SegmentedProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option === selected;
        return (
          <Touchable
            key={option}
            testID={`${testID}-${option}`}
            {...(isTabs
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            {...lock}
            onPress={() => !isSelected && onSelect(option)}
            style={styles.option}
          >
            <View style={[styles.face, isSelected && styles.selected]}>
              <AppText weight="semibold" color={isSelected ? 'onBrand' : 'textSecond'}>
                {labelOf(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md, backgroundColor: colors.tile },
  option: { flexGrow: 1, padding: 3, borderRadius: radius.md },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm + 2,
    borderRadius: radius.md - 3,
  },
  selected: { backgroundColor: colors.brand },
}));
