import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import Section from '../layout/Section';
import RowGroup from '../lists/RowGroup';

const PREVIEW_ROW_COUNT = 5;

/** The first few of `rows`, with a "See all" link when there are more. `renderRow(row)` returns a `ListRow`. */
export default function HistoryPreview({ title, rows, renderRow, onSeeAll }) {
  const { t } = useTranslation();
  const hasMoreRows = rows.length > PREVIEW_ROW_COUNT;

  return (
    <Section title={title} action={hasMoreRows && { label: t('common.actions.seeAll'), onPress: onSeeAll }}>
      <RowGroup>
        {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
          <Fragment key={row.id}>{renderRow(row)}</Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}
