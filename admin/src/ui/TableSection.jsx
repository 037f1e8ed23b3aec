import { RecordTable } from './RecordTable.jsx';
import { Section } from './Section.jsx';

/** A titled `RecordTable`, left out while it has no records. */
export function TableSection({ title, description, ...tableProps }) {
  if (tableProps.records.length === 0) return null;
  return (
    <Section title={title} description={description}>
      <RecordTable isFlush {...tableProps} />
    </Section>
  );
}
