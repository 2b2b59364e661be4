import { FlatList, SectionList, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useScreenContentStyle } from '../../hooks/useScreenContentStyle';
import VirtualizedRow from '../lists/VirtualizedRow';
import ScreenFrame from './ScreenFrame';
import SectionHeader from './SectionHeader';

// In screen heights. The default of 21 mounts over a hundred rows of a long history when it opens.
const WINDOW_SIZE = 5;

/**
 * A `Screen` whose content is a virtualized list that looks like a `RowGroup`. Pass either `data` or
 * `sections` (`[{ key, title, trailing?, data }]`); items are keyed by `key` or `id`. `renderRow(item)` returns a
 * `ListRow`. `listProps`, such as `ListHeaderComponent` and `ListEmptyComponent`, go to the list.
 */
export default function ListScreen({ header, footer, data, sections, renderRow, ...listProps }) {
  const contentStyle = useScreenContentStyle({ hasFooter: Boolean(footer) });

  function renderItem({ item, index, section }) {
    const rows = section ? section.data : data;
    return <VirtualizedRow item={item} index={index} count={rows.length} renderRow={renderRow} />;
  }

  const sharedProps = {
    renderItem,
    windowSize: WINDOW_SIZE,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: contentStyle,
    ListHeaderComponentStyle: styles.listHeader,
    ...listProps,
  };

  return (
    <ScreenFrame header={header} footer={footer}>
      {sections ? (
        <SectionList
          sections={sections}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => (
            <SectionHeader title={section.title} trailing={section.trailing} />
          )}
          renderSectionFooter={() => <View style={styles.sectionFooter} />}
          {...sharedProps}
        />
      ) : (
        <FlatList data={data} ListFooterComponentStyle={styles.listFooter} {...sharedProps} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.lg, paddingBottom: spacing.lg },
  listFooter: { gap: spacing.lg, paddingTop: spacing.lg },
  sectionFooter: { height: spacing.lg },
});
