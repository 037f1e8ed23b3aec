import { CATEGORY_NAMES } from '@kapualj/domain/place-import';
import UploadIcon from '@mui/icons-material/UploadFileRounded';
import { Button, Typography } from '@mui/material';
import { useRef } from 'react';
import { ActionRow } from '../../ui/ActionRow.jsx';
import { Section } from '../../ui/Section.jsx';
import { CATEGORY_CHOICES } from '../place-display.js';
import { OptionSelect } from './OptionSelect.jsx';

const DESCRIPTION = `XLSX, CSV vagy Overpass JSON. Kategóriák: ${Object.values(CATEGORY_NAMES).join(', ')}.
  Nyitvatartás például: H-P 9:00-17:30. Ahol nincs koordináta, a címet keressük meg a térképen.`;

export function ImportSource({ file, options, table, selectFile, changeOptions }) {
  const inputRef = useRef(null);

  function handleSelection({ target }) {
    if (target.files[0]) selectFile(target.files[0]);
    // Lets staff choose the same file again after correcting it.
    target.value = '';
  }

  return (
    <Section title="Fájl" description={DESCRIPTION}>
      <input
        hidden
        ref={inputRef}
        type="file"
        aria-label="Importálandó fájl"
        accept=".xlsx,.csv,.tsv,.txt,.json"
        onChange={handleSelection}
      />
      <ActionRow sx={{ gap: 2, pt: 0.5 }}>
        <Button
          variant={file ? 'outlined' : 'contained'}
          startIcon={<UploadIcon />}
          onClick={() => inputRef.current.click()}
        >
          {file ? 'Másik fájl' : 'Fájl kiválasztása'}
        </Button>
        <Typography sx={{ flex: '1 1 160px', overflowWrap: 'anywhere' }}>{file?.name}</Typography>
        {table?.sheetNames.length > 1 && (
          <OptionSelect
            label="Munkalap"
            choices={table.sheetNames.map((name) => ({ id: name, name }))}
            value={options.sheetName ?? table.sheetName}
            onChange={(sheetName) => changeOptions({ sheetName, columns: undefined })}
          />
        )}
        {file && (
          <OptionSelect
            label="Alapértelmezett kategória"
            choices={[{ id: '', name: 'Nincs' }, ...CATEGORY_CHOICES]}
            value={options.defaultCategory}
            onChange={(defaultCategory) => changeOptions({ defaultCategory })}
          />
        )}
      </ActionRow>
    </Section>
  );
}
