import DarkModeIcon from '@mui/icons-material/DarkModeRounded';
import LightModeIcon from '@mui/icons-material/LightModeRounded';
import DashboardIcon from '@mui/icons-material/SpaceDashboardRounded';
import { Box, ButtonBase, IconButton, Stack, Typography } from '@mui/material';
import { useTheme } from 'react-admin';
import { NavLink } from 'react-router';
import { getAllowedFeatures } from '../features.js';
import { SignOutButton } from '../session/SignOutButton.jsx';
import { useAccount } from '../session/session-store.js';
import { Wordmark } from '../ui/Wordmark.jsx';

const DASHBOARD_ITEM = { label: 'Áttekintés', path: '/', icon: DashboardIcon };

const menuItemStyle = {
  justifyContent: 'flex-start',
  gap: 1.5,
  minHeight: 44,
  px: 2,
  borderRadius: '22px',
  typography: 'button',
  color: 'text.secondary',
  '@media (pointer: fine)': { minHeight: 40 },
  '&:hover': { bgcolor: 'action.hover' },
  '&.active': { bgcolor: 'fill.blue', color: 'common.white' },
};

function ThemeButton() {
  const [mode, setMode] = useTheme();
  const isDark = mode === 'dark';
  return (
    <IconButton
      size="large"
      aria-label={isDark ? 'Világos megjelenés' : 'Sötét megjelenés'}
      onClick={() => setMode(isDark ? 'light' : 'dark')}
    >
      {isDark ? <LightModeIcon fontSize="small" /> : <DarkModeIcon fontSize="small" />}
    </IconButton>
  );
}

export function Sidebar({ onNavigate }) {
  const account = useAccount();
  const featureItems = getAllowedFeatures(account).flatMap(({ menuItems = [] }) => menuItems);
  return (
    <Stack
      spacing={2}
      sx={{
        width: 256,
        height: '100%',
        p: 2,
        bgcolor: 'background.card',
        borderRight: 1,
        borderColor: 'divider',
      }}
    >
      <Box sx={{ p: 1 }}>
        <Wordmark />
      </Box>
      <Stack component="nav" aria-label="Főmenü" sx={{ flex: 1, m: -1, p: 1, overflowY: 'auto' }}>
        {[DASHBOARD_ITEM, ...featureItems].map(({ label, path, icon: Icon }) => (
          <ButtonBase
            key={path}
            component={NavLink}
            to={path}
            onClick={onNavigate}
            sx={menuItemStyle}
          >
            <Icon fontSize="small" />
            {label}
          </ButtonBase>
        ))}
      </Stack>
      <Box sx={{ pt: 2, borderTop: 1, borderColor: 'divider' }}>
        <Typography noWrap sx={{ px: 2, fontWeight: 700 }}>
          {account.displayName}
        </Typography>
        <Typography noWrap variant="caption" component="p" color="textSecondary" sx={{ px: 2 }}>
          {account.email}
        </Typography>
        <Stack direction="row" sx={{ mt: 0.5, justifyContent: 'space-between' }}>
          <SignOutButton />
          <ThemeButton />
        </Stack>
      </Box>
    </Stack>
  );
}
