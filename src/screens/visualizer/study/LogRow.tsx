import dayjs from 'dayjs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChevronDownIcon, ChevronRightIcon, CircleAlertIcon, CircleCheckIcon } from '@/components/icons';
import { ThemedIcon } from '@/components/ThemedIcon';
import { Touchable } from '@/components/Touchable';
import { useTranslator } from '@/i18n/useTranslator';
import type { LogEntry } from '@/services/storage/records';
import { summaryOf, writeCall } from '@/store/logEntries';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { useVisualizer } from '../context';
import { costText } from '../costText';

const EN_SPACE = '\u2002';

/** What was called and what it meant. */
export function LogLine({ entry, numberOfLines }: { entry: LogEntry; numberOfLines?: number }): ReactNode {
  const styles = useStyles();
  const { t, plain } = useTranslator();
  const { structure } = useVisualizer();
  const summary = summaryOf(entry);
  const isError = entry.result === 'error';

  return (
    <View style={styles.line}>
      <ThemedIcon
        icon={isError ? CircleAlertIcon : CircleCheckIcon}
        size={18}
        color={isError ? 'error' : 'textSecond'}
      />
      <AppText variant="caption" color="textSecond" numberOfLines={numberOfLines} style={styles.fill}>
        <AppText variant="caption" weight="bold">
          {writeCall(structure, entry.op, summary.args)}
        </AppText>
        {EN_SPACE}
        {isError && (
          <AppText variant="caption" weight="bold" color="error">
            {t('drawer.error')}
            {EN_SPACE}
          </AppText>
        )}
        {plain(summary)}
      </AppText>
    </View>
  );
}

interface LogRowProps {
  entry: LogEntry;
  isOpen: boolean;
  onToggle: (id: string) => void;
}

export const LogRow = memo(function LogRow({ entry, isOpen, onToggle }: LogRowProps): ReactNode {
  const styles = useStyles();
  const translator = useTranslator();
  const { id, at, cost = {}, steps = [] } = entry;
  const when = dayjs(at).format(dayjs().isSame(at, 'day') ? 'HH:mm' : translator.t('drawer.dateFormat'));

  const content = (
    <View style={styles.fill}>
      <LogLine entry={entry} />
      <AppText variant="tag" weight="regular" color="textSecond" style={styles.details}>
        {[costText(cost, translator), when].filter(Boolean).join(' · ')}
      </AppText>
      {isOpen && (
        <View style={styles.steps}>
          {steps.map((step, index) => (
            <AppText key={index} testID="log-step" variant="caption" color="textSecond">
              {translator.plain(step)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );

  if (steps.length === 0) {
    return (
      <View testID="log-entry" accessible tabIndex={0} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      testID="log-entry"
      aria-expanded={isOpen}
      onPress={() => onToggle(id)}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {content}
      <ThemedIcon icon={isOpen ? ChevronDownIcon : ChevronRightIcon} size={18} color="textQuiet" />
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    gap: space.xs,
    padding: space.sm,
    marginHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  pressed: { backgroundColor: colors.tile },
  line: { flexDirection: 'row', gap: space.sm },
  details: { marginLeft: 26, marginTop: 2 },
  steps: {
    marginLeft: 26,
    marginTop: space.sm,
    paddingLeft: 12,
    gap: 6,
    borderLeftWidth: 2,
    borderColor: colors.divider,
  },
}));
