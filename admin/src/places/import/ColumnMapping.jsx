import { Button } from '@mui/material';
import { useState } from 'react';
import { ActionRow } from '../../ui/ActionRow.jsx';
import { RecordSummary } from '../../ui/RecordSummary.jsx';
import { RecordTable } from '../../ui/RecordTable.jsx';
import { Section } from '../../ui/Section.jsx';
import { StatusChip } from '../../ui/StatusChip.jsx';
import { OptionSelect } from './OptionSelect.jsx';
import { FIELD_NAMES } from './import-messages.js';

const FIELD_CHOICES = [
  { id: '', name: '(kimarad)' },
  ...Object.entries(FIELD_NAMES).map(([id, name]) => ({ id, name })),
];

/** `chosenFields` replaces the detected fields once staff have changed any. */
export function ColumnMapping({ table, chosenFields, isIncomplete, onChange }) {
  const [isEditing, setIsEditing] = useState(false);
  const fields = chosenFields ?? table.columns.map(({ field }) => field);
  const isExpanded = isEditing || isIncomplete || Boolean(chosenFields);
  const usedFields = fields.filter(Boolean);
  const records = table.columns.map(({ title, sample }, id) => ({
    id,
    sample,
    title: title || `${id + 1}. oszlop`,
  }));

  // A field belongs to one column, so choosing it takes it from any other.
  const assignField = (index, field) =>
    onChange(fields.map((other) => (other === field ? '' : other)).with(index, field));

  const columns = [
    {
      label: 'Oszlop a fájlban',
      render: ({ title, sample }) => <RecordSummary title={title} caption={sample} />,
    },
    {
      label: 'Mit tartalmaz?',
      render: ({ id, title }) => (
        <OptionSelect
          hiddenLabel={title}
          choices={FIELD_CHOICES}
          value={fields[id]}
          onChange={(field) => assignField(id, field)}
        />
      ),
    },
  ];

  return (
    <Section
      title="Oszlopok"
      description={`Fejléc: ${table.headerRowNumber}. sor. Beolvasott oszlopok: ${usedFields.length} / ${fields.length}.`}
      actions={
        !isExpanded && <Button onClick={() => setIsEditing(true)}>Oszlopok módosítása</Button>
      }
    >
      {isExpanded ? (
        <RecordTable columns={columns} records={records} />
      ) : (
        <ActionRow>
          {usedFields.map((field) => (
            <StatusChip key={field} tone="accent" label={FIELD_NAMES[field]} />
          ))}
        </ActionRow>
      )}
    </Section>
  );
}
