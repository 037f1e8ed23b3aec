import { Box, Typography } from '@mui/material';

const screenStyle = {
  boxSizing: 'border-box',
  height: 'min(680px, 78vh)',
  overflowY: 'auto',
  border: '8px solid',
  borderColor: 'grey.800',
  borderRadius: '40px',
  bgcolor: 'background.default',
  scrollbarWidth: 'none',
};

/** A preview of `children` at the width of a phone. */
export function PhoneFrame({ children }) {
  return (
    <Box sx={{ maxWidth: 360, mx: 'auto', mt: { xs: 2.5, lg: 0 } }}>
      <Box component="section" aria-label="Előnézet" tabIndex={0} sx={screenStyle}>
        {children}
      </Box>
      <Typography variant="body2" color="textSecondary" sx={{ mt: 1, textAlign: 'center' }}>
        Így látszik majd a telefonon.
      </Typography>
    </Box>
  );
}
