import { formatNumber } from '@kapualj/domain/format';
import { Alert, Button } from '@mui/material';
import { Link } from 'react-router';
import { DownloadButton } from '../../ui/DownloadButton.jsx';
import { Page } from '../../ui/Page.jsx';
import { LoadingState } from '../../ui/QueryState.jsx';
import { Section } from '../../ui/Section.jsx';
import { ColumnMapping } from './ColumnMapping.jsx';
import { ImportReport } from './ImportReport.jsx';
import { ImportSource } from './ImportSource.jsx';
import { listFieldNames } from './import-messages.js';
import { usePlaceImport } from './usePlaceImport.js';

const TEMPLATE_BUTTONS = ['xlsx', 'csv'].map((format) => (
  <DownloadButton
    key={format}
    path={`/places/import/template.${format}`}
    label={`${format.toUpperCase()}-sablon`}
  />
));

const summarizeResult = ({ createdCount, updatedCount, unchangedCount, rejectedRows }) =>
  [
    [createdCount, 'új hely'],
    [updatedCount - unchangedCount, 'módosított'],
    [unchangedCount, 'változatlan'],
    [rejectedRows.length, 'kihagyott sor.'],
  ]
    .map(([count, noun]) => `${formatNumber(count)} ${noun}`)
    .join(', ');

const AlertButton = (props) => <Button color="inherit" sx={{ whiteSpace: 'nowrap' }} {...props} />;

function FileError({ error, changeOptions }) {
  const { missingFields, rowNumber } = error.problem ?? {};
  const isTransient = ![400, 413].includes(error.status);
  const action =
    error.code === 'invalid_encoding' ? (
      <AlertButton onClick={() => changeOptions({ encoding: 'windows-1250' })}>
        Beolvasás Windows-1250 kódolással
      </AlertButton>
    ) : (
      isTransient && <AlertButton onClick={() => changeOptions({})}>Újra</AlertButton>
    );
  return (
    <Alert severity="error" action={action}>
      {error.message}
      {missingFields && ` Hiányzik: ${listFieldNames(missingFields)}.`}
      {rowNumber && ` A hiba helye: ${rowNumber}. sor.`}
    </Alert>
  );
}

function Preview({ result, commit, changeOptions }) {
  const importButton = (
    <Button
      variant="contained"
      disabled={result.createdCount + result.updatedCount === result.unchangedCount}
      loading={commit.isPending}
      onClick={() => commit.mutate()}
    >
      Importálás
    </Button>
  );
  return (
    <>
      {result.rejectedRows.some(({ code }) => code === 'missing_locality') && (
        <Alert
          severity="warning"
          action={
            <AlertButton onClick={() => changeOptions({ assumeDistrict: true })}>
              Mind a kerületben vannak
            </AlertButton>
          }
        >
          Néhány címben nincs kerületi irányítószám vagy településnév. Ilyen nevű utca máshol is
          lehet, ezért ezek a sorok kimaradnak.
        </Alert>
      )}
      <Section
        title="Előnézet"
        description={`${summarizeResult(result)} Még semmit sem mentettünk.`}
        actions={importButton}
      >
        <ImportReport result={result} />
      </Section>
    </>
  );
}

function ImportSteps({ table, options, preview, commit, changeOptions }) {
  return (
    <>
      {preview.error && <FileError error={preview.error} changeOptions={changeOptions} />}
      {table && (
        <ColumnMapping
          table={table}
          chosenFields={options.columns}
          isIncomplete={preview.error?.code === 'missing_columns'}
          onChange={(columns) => changeOptions({ columns })}
        />
      )}
      {preview.isPending && <LoadingState />}
      {preview.data && (
        <Preview result={preview.data} commit={commit} changeOptions={changeOptions} />
      )}
    </>
  );
}

function ImportOutcome({ result }) {
  const listButton = (
    <AlertButton component={Link} to="/places">
      Tovább a helyekhez
    </AlertButton>
  );
  return (
    <>
      <Alert severity="success" action={listButton}>
        Az importálás kész: {summarizeResult(result)}
      </Alert>
      <Section title="Eredmény">
        <ImportReport result={result} />
      </Section>
    </>
  );
}

export function ImportPage() {
  const state = usePlaceImport();
  return (
    <Page eyebrow="Térkép" title="Helyek importálása" backPath="/places" actions={TEMPLATE_BUTTONS}>
      <ImportSource {...state} />
      {state.commit.data ? (
        <ImportOutcome result={state.commit.data} />
      ) : (
        <ImportSteps {...state} />
      )}
    </Page>
  );
}
