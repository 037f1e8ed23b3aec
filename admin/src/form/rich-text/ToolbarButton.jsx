import { IconButton, Tooltip } from '@mui/material';

export function ToolbarButton({ label, icon: Icon, isActive, ...props }) {
  return (
    <Tooltip title={label} slotProps={{ popper: { disablePortal: true } }}>
      <IconButton
        aria-pressed={isActive}
        color={isActive ? 'primary' : 'default'}
        sx={{ borderRadius: '10px', bgcolor: isActive ? 'primary.tint' : undefined }}
        {...props}
      >
        <Icon />
      </IconButton>
    </Tooltip>
  );
}
