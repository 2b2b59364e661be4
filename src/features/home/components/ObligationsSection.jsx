import Section from '../../../components/layout/Section';
import ObligationRow from '../../../components/ledger/ObligationRow';
import RowGroup from '../../../components/lists/RowGroup';

/** Lists `obligations` under `title`. Renders nothing without any. */
export default function ObligationsSection({ title, obligations }) {
  if (obligations.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {obligations.map((obligation) => (
          <ObligationRow key={obligation.id} obligation={obligation} />
        ))}
      </RowGroup>
    </Section>
  );
}
