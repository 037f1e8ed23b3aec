import { Box, Card, Typography } from '@mui/material';
import { ActionRow } from './ActionRow.jsx';

export function Section({ title, description, actions, children }) {
  return (
    <Card component="section" sx={{ p: { xs: 2, sm: 3 }, overflow: 'visible', minWidth: 0 }}>
      {title && (
        <ActionRow sx={{ mb: 1.5 }}>
          <Box sx={{ flex: '1 1 160px' }}>
            <Typography variant="h2">{title}</Typography>
            {description && (
              <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
                {description}
              </Typography>
            )}
          </Box>
          {actions}
        </ActionRow>
      )}
      {children}
    </Card>
  );
}
