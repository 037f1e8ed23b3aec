import { useWatch } from 'react-hook-form';
import { DateTimeInput } from '../form/DateTimeInput.jsx';
import { FieldRow } from '../form/FieldRow.jsx';
import { LineInput } from '../map/LineInput.jsx';
import { Section } from '../ui/Section.jsx';

export function RoadClosureSection() {
  if (useWatch({ name: 'type' }) !== 'road_closure') return null;
  return (
    <Section
      title="Lezárás a térképen"
      description="Ha kitölti, a szakasz a lezárás ideje alatt látszik az alkalmazás térképén."
    >
      <LineInput source="roadClosure.line" label="Lezárt szakasz" />
      <FieldRow>
        <DateTimeInput source="roadClosure.startsAt" label="A lezárás kezdete" />
        <DateTimeInput source="roadClosure.endsAt" label="A lezárás vége" />
      </FieldRow>
    </Section>
  );
}
