import { formatDateTime } from '@kapualj/domain/format';
import { BooleanInput, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { DateTimeInput } from '../form/DateTimeInput.jsx';
import { DraftInput } from '../form/DraftInput.jsx';
import { Section } from '../ui/Section.jsx';

export function PublicationSection() {
  const pushSentAt = useRecordContext()?.pushSentAt;
  const type = useWatch({ name: 'type' });
  return (
    <Section title="Közzététel">
      <DateTimeInput
        source="publishedAt"
        label="Megjelenés"
        helperText="Üresen hagyva azonnal megjelenik. Az időzítéshez adjon meg későbbi budapesti időpontot."
      />
      {type === 'announcement' && (
        <BooleanInput
          source="isPinned"
          label="Kiemelés a kezdőlapon"
          helperText="A legfrissebb kiemelt közlemény a hírek fölött, külön sávban látszik."
        />
      )}
      <BooleanInput
        source="isPushRequested"
        label="Értesítés a követőknek"
        readOnly={Boolean(pushSentAt)}
        helperText={
          pushSentAt
            ? `Elküldve: ${formatDateTime(pushSentAt)}. Egy hírről csak egy értesítés megy ki.`
            : 'Megjelenéskor egyszer kapják meg azok, akik a hír típusát vagy valamelyik témáját követik.'
        }
      />
      <DraftInput />
    </Section>
  );
}
