import PrintIcon from '@mui/icons-material/PrintRounded';
import { Box, Button, GlobalStyles, ThemeProvider, Typography, createTheme } from '@mui/material';
import { useParams } from 'react-router';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { lightTheme } from '../theme/theme.js';
import { Page } from '../ui/Page.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { Section } from '../ui/Section.jsx';
import { ReportFacts } from './ReportFacts.jsx';
import { formatReference } from './report-display.js';

const HANDWRITTEN_FIELDS = ['Elvégzett munka', 'Felhasznált anyag', 'Dátum', 'Aláírás'];

// Black on white in either theme, and without the controls.
const PRINT_THEME = createTheme(lightTheme);
const PRINT_STYLES = {
  '@media print': {
    'header, .MuiButtonBase-root, .leaflet-control-zoom': { display: 'none !important' },
    'html, body, #root > *, main, section': {
      background: 'none !important',
      colorScheme: 'light !important',
    },
    'main, main *': { color: '#000 !important' },
  },
};

/** A page to hand to the repair crew. It leaves out the reporter and the internal notes. */
export function WorkSheet() {
  const { id } = useParams();
  const query = useStaffQuery(`/reports/${encodeURIComponent(id)}`);
  const printButton = (
    <Button variant="contained" startIcon={<PrintIcon />} onClick={() => window.print()}>
      Nyomtatás
    </Button>
  );
  return (
    <QueryState query={query}>
      {(report) => (
        <Page
          eyebrow={formatReference(report)}
          title="Javítási munkalap"
          backPath={`/reports/${id}`}
          actions={printButton}
        >
          <GlobalStyles styles={PRINT_STYLES} />
          <ThemeProvider theme={PRINT_THEME}>
            <Section title="A hiba">
              <ReportFacts
                report={report}
                extraItems={[{ label: 'Felelős', value: report.assigneeName }]}
              />
            </Section>
          </ThemeProvider>
          <Box sx={{ display: 'grid', gridTemplateColumns: '1fr 1fr', columnGap: 4 }}>
            {HANDWRITTEN_FIELDS.map((label) => (
              <Typography key={label} variant="caption" sx={{ mt: 6, borderTop: 1 }}>
                {label}
              </Typography>
            ))}
          </Box>
        </Page>
      )}
    </QueryState>
  );
}
