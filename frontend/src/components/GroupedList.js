import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeProvider';
import { useContentStyle } from '../hooks/useContentStyle';
import { radius, space } from '../theme/tokens';
import { ActionFooter } from './ActionFooter';
import { PullToRefresh } from './PullToRefresh';
import { Divider } from './ui/Divider';

const INITIAL_ROW_COUNT = 12;

function flattenSections(sections, getItemKey) {
  return sections.flatMap((section) => [
    { key: `section:${section.key}`, section },
    ...section.items.map((item, index) => ({
      key: getItemKey(item),
      item,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    })),
  ]);
}

const getDocumentId = (item) => item.id;

/**
 * A virtualised list that draws each of `sections` (`{ key, items }`) as a card of rows.
 * `header` scrolls with the list, `empty` replaces it when there is no section, and `footer`
 * holds the screen's buttons. The other props are those of FlatList.
 */
export function GroupedList({
  sections,
  renderRow,
  renderSectionTitle,
  getItemKey = getDocumentId,
  header,
  empty,
  footer,
  ...listProps
}) {
  const styles = useStyles(createStyles);
  const contentStyle = useContentStyle(Boolean(footer));
  const entries = useMemo(() => flattenSections(sections, getItemKey), [sections, getItemKey]);

  function renderEntry({ item: { section, item, isFirst, isLast } }) {
    if (section) return renderSectionTitle?.(section) ?? null;
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Divider />}
        {renderRow(item)}
      </View>
    );
  }

  return (
    <>
      <FlatList
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={7}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty}
        refreshControl={<PullToRefresh />}
        contentContainerStyle={contentStyle}
        {...listProps}
      />
      {footer && <ActionFooter>{footer}</ActionFooter>}
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { gap: space.md, marginBottom: space.sm },
    row: {
      paddingHorizontal: space.lg,
      borderStartWidth: 1,
      borderEndWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastRow: {
      marginBottom: space.sm,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
