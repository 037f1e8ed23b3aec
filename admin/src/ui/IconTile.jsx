import { Box } from '@mui/material';
import { isValidElement } from 'react';
import { getToneStyle } from '../theme/tones.js';

/** `icon` is a component or an element. */
export const renderIcon = (Icon) => (!Icon || isValidElement(Icon) ? Icon : <Icon />);

export function IconTile({ icon, tone = 'accent' }) {
  return (
    <Box
      sx={{
        ...getToneStyle(tone),
        display: 'grid',
        placeItems: 'center',
        flexShrink: 0,
        width: 40,
        height: 40,
        borderRadius: '12px',
      }}
    >
      {renderIcon(icon)}
    </Box>
  );
}
