import UploadIcon from '@mui/icons-material/UploadFileRounded';
import { Button } from '@mui/material';
import { BooleanInput } from 'react-admin';
import { Link } from 'react-router';
import { ResourceList } from '../ui/ResourceList.jsx';
import { PLACE_COLUMNS } from './place-columns.jsx';
import { CATEGORY_CHOICES } from './place-display.js';

const TABS = { source: 'category', choices: [{ name: 'Mind' }, ...CATEGORY_CHOICES] };

export function PlaceList() {
  return (
    <ResourceList
      eyebrow="Térkép"
      title="Kerületi helyek"
      createLabel="Új hely"
      searchLabel="Keresés név vagy cím alapján"
      tabs={TABS}
      filters={
        <BooleanInput source="isPositionApproximate" label="Közelítő hely" helperText={false} />
      }
      actions={
        <Button variant="outlined" startIcon={<UploadIcon />} component={Link} to="/places/import">
          Importálás
        </Button>
      }
      emptyText="Itt még nincs hely. Vegyen fel egyet, vagy importáljon egy táblázatot."
      columns={PLACE_COLUMNS}
    />
  );
}
