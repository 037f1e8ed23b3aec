import MenuIcon from '@mui/icons-material/MenuRounded';
import { Box, Drawer, IconButton, useMediaQuery } from '@mui/material';
import { Suspense, useState } from 'react';
import { SkipNavigationButton } from 'react-admin';
import { useLocation } from 'react-router';
import { LoadingState } from '../ui/QueryState.jsx';
import { Wordmark } from '../ui/Wordmark.jsx';
import { FeatureSlot } from './FeatureSlot.jsx';
import { Sidebar } from './Sidebar.jsx';

function CompactHeader() {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  return (
    <Box
      component="header"
      sx={{ display: 'flex', justifyContent: 'space-between', px: 2, pt: 1.5 }}
    >
      <Wordmark />
      <IconButton aria-label="Menü" size="large" onClick={() => setIsMenuOpen(true)}>
        <MenuIcon />
      </IconButton>
      <Drawer open={isMenuOpen} onClose={closeMenu} slotProps={{ paper: { 'aria-label': 'Menü' } }}>
        <Sidebar onNavigate={closeMenu} />
      </Drawer>
    </Box>
  );
}

export function Layout({ children }) {
  // As a key, it replaces the previous page at once while the next one's code is downloading.
  const { pathname } = useLocation();
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  return (
    <Box sx={{ display: { md: 'flex' } }}>
      {isWide ? (
        <Box
          component="header"
          sx={{ position: 'sticky', top: 0, height: '100dvh', displayPrint: 'none' }}
        >
          <SkipNavigationButton />
          <Sidebar />
        </Box>
      ) : (
        <CompactHeader />
      )}
      <Box
        component="main"
        id="main-content"
        sx={{ flex: 1, minWidth: 0, maxWidth: 1320, mx: 'auto', p: { xs: 2, md: 4 }, outline: 0 }}
      >
        <Suspense key={pathname} fallback={<LoadingState />}>
          {children}
        </Suspense>
        <FeatureSlot name="notices" />
      </Box>
    </Box>
  );
}
