import BackIcon from '@mui/icons-material/ChevronLeftRounded';
import { Box, IconButton, Stack, Typography } from '@mui/material';
import { Link } from 'react-router';
import { ActionRow } from './ActionRow.jsx';
import { TwoToneTitle } from './TwoToneTitle.jsx';
import { getReturnPath } from './list-path.js';

const backButtonStyle = {
  width: 48,
  height: 48,
  border: 1,
  borderColor: 'divider',
  borderRadius: '16px',
  bgcolor: 'background.card',
};

export function Page({ eyebrow, title, actions, backPath, children }) {
  return (
    <Stack spacing={{ xs: 2, md: 2.5 }}>
      <ActionRow>
        <Stack direction="row" spacing={2} sx={{ alignItems: 'center', flexGrow: 1 }}>
          {backPath && (
            <IconButton
              component={Link}
              to={getReturnPath(backPath)}
              aria-label="Vissza"
              color="primary"
              sx={backButtonStyle}
            >
              <BackIcon />
            </IconButton>
          )}
          <div>
            <Typography variant="overline" component="p" color="primary" sx={{ mb: 0.5 }}>
              {eyebrow}
            </Typography>
            <TwoToneTitle title={title} />
            {!backPath && (
              <Box sx={{ width: 44, height: 3, mt: 1, borderRadius: 1, bgcolor: 'fill.blue' }} />
            )}
          </div>
        </Stack>
        {actions}
      </ActionRow>
      {children}
    </Stack>
  );
}
