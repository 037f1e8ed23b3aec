import { formatDateTime } from '@kapualj/domain/format';
import { Box, Stack, styled } from '@mui/material';
import { ActionRow } from '../ui/ActionRow.jsx';
import { DetailList } from '../ui/DetailList.jsx';
import { ReportMap } from './ReportMaps.jsx';

/** Text that a person typed, with its line breaks. */
export const TypedText = styled('p')({
  margin: 0,
  whiteSpace: 'pre-wrap',
  overflowWrap: 'anywhere',
});

/** What the fault is and where. `extraItems` are further entries for the list of details. */
export function ReportFacts({ report, extraItems }) {
  const { description, address, lat, lon, photos } = report;
  return (
    <Stack spacing={2}>
      <TypedText>{description}</TypedText>
      {photos.length > 0 && (
        <ActionRow>
          {photos.map((url, index) => (
            <Box key={url} component="a" href={url} target="_blank" sx={{ maxWidth: '32%' }}>
              <Box
                component="img"
                src={url}
                alt={`${index + 1}. fénykép`}
                sx={{ display: 'block', maxWidth: '100%', maxHeight: 200, borderRadius: '14px' }}
              />
            </Box>
          ))}
        </ActionRow>
      )}
      <DetailList
        items={[
          { label: 'Hozzávetőleges cím', value: address },
          { label: 'Koordináták', value: `${lat.toFixed(5)}, ${lon.toFixed(5)}` },
          { label: 'Beküldés ideje', value: formatDateTime(report.createdAt) },
          ...extraItems,
        ]}
      />
      <ReportMap report={report} />
    </Stack>
  );
}
