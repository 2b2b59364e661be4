import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Switch from '../../../../components/form/Switch';
import IconTile from '../../../../components/IconTile';
import DragHandle from '../../../../components/lists/DragHandle';
import ListRow from '../../../../components/lists/ListRow';
import { useReorderActions } from '../../../../hooks/useReorderActions';
import { HOME_CARDS } from '../../homeCards';

/** One result of `listHomeCards`. Screen readers move it through the accessibility actions of its handle. */
export default function CardSettingRow({ card, index, cardCount, onChangeVisibility, onMove }) {
  const { t } = useTranslation();
  const { icon, titleKey, hintKey } = HOME_CARDS[card.key];
  const name = t(titleKey);
  const reorderProps = useReorderActions({ name, index, itemCount: cardCount, onMove });

  return (
    <View style={styles.container}>
      <ListRow
        leading={<IconTile icon={icon} tone={card.isVisible ? 'info' : 'neutral'} />}
        title={name}
        subtitle={t(hintKey)}
        trailing={<Switch label={name} value={card.isVisible} onChange={onChangeVisibility} />}
        style={styles.row}
      />
      <View
        accessible
        role="button"
        aria-label={t('home.cards.editor.reorder', { name })}
        accessibilityHint={t('home.cards.editor.reorderHint')}
        {...reorderProps}
      >
        <DragHandle />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, minHeight: 68, paddingRight: 0 },
});
