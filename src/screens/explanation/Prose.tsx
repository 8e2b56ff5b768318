import type { ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { useTranslator } from '@/i18n/useTranslator';
import { fontFamily } from '@/theme/fonts';
import { useTextScale } from '@/theme/textScale';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { parser } from './markdown';

const NARROWEST_TABLE = 268;

/** The footnotes under a table are written as a quotation, and set smaller. */
const variantWithin = (parents: ASTNode[]): 'small' | 'body' =>
  parents.some(({ type }) => type === 'blockquote') ? 'small' : 'body';

/** Markdown, set in the app's own components. */
export function Prose({ markdown }: { markdown: string }): ReactNode {
  const styles = useStyles();
  const tableWidth = NARROWEST_TABLE * useTextScale();
  const bold = { fontFamily: fontFamily(useTranslator().locale, 'semibold') };

  const rules: RenderRules = {
    body: ({ key }, children) => (
      <View key={key} style={styles.blocks}>
        {children}
      </View>
    ),
    paragraph: ({ key }, children) => <View key={key}>{children}</View>,
    blockquote: ({ key }, children) => (
      <View key={key} style={styles.notes}>
        {children}
      </View>
    ),
    text: ({ content }) => content,
    softbreak: () => ' ',
    strong: ({ key }, children) => (
      <Text key={key} style={[bold, styles.strong]}>
        {children}
      </Text>
    ),
    code_inline: ({ key, content }) => (
      <Text key={key} style={[bold, styles.code]}>
        {content}
      </Text>
    ),
    textgroup: ({ key }, children, parents) =>
      parents.some(({ type }) => type === 'table') ? (
        children
      ) : (
        <AppText key={key} variant={variantWithin(parents)} color="textSecond" selectable>
          {children}
        </AppText>
      ),
    bullet_list: ({ key }, children) => (
      <View key={key} role="list" style={styles.list}>
        {children}
      </View>
    ),
    list_item: ({ key }, children, parents) => (
      <View key={key} role="listitem" style={styles.item}>
        <AppText aria-hidden variant={variantWithin(parents)} script="en" weight="bold" color="brand">
          •
        </AppText>
        <View style={styles.fill}>{children}</View>
      </View>
    ),
    table: ({ key }, children) => (
      <Panel key={key} style={styles.table}>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
          <View role="table" style={[styles.grow, { width: tableWidth }]}>
            {children}
          </View>
        </ScrollView>
      </Panel>
    ),
    thead: ({ key }, children) => (
      <View key={key} role="rowgroup">
        {children}
      </View>
    ),
    tbody: ({ key }, children) => (
      <View key={key} role="rowgroup">
        {children}
      </View>
    ),
    tr: ({ key }, children, [group]) => (
      <View key={key} role="row" style={[styles.row, group.type === 'tbody' && styles.ruled]}>
        {children}
      </View>
    ),
    th: ({ key, index }, children) => (
      <View key={key} role="columnheader" style={index === 0 ? styles.nameCell : styles.cell}>
        <AppText variant="tag" weight="bold" color="textSecond">
          {children}
        </AppText>
      </View>
    ),
    td: ({ key, index }, children) => (
      <View
        key={key}
        role={index === 0 ? 'rowheader' : 'cell'}
        style={index === 0 ? styles.nameCell : styles.cell}
      >
        <AppText weight="semibold" style={index > 0 && styles.bigO}>
          {children}
        </AppText>
      </View>
    ),
  };

  return (
    <Markdown markdownit={parser} rules={rules}>
      {markdown}
    </Markdown>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  blocks: { gap: 12 },
  notes: { paddingTop: space.xs },
  strong: { color: colors.text },
  code: { color: colors.brand },
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  table: { overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 14,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  nameCell: { flex: 1.2 },
  cell: { flex: 1, alignItems: 'flex-start' },
  bigO: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.md - 2,
    overflow: 'hidden',
    backgroundColor: colors.tile,
  },
}));
