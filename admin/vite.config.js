import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  server: {
    // The session cookie needs the API on the page's own origin, as it is in production.
    proxy: { '^/(?!admin|$)': process.env.API_URL ?? 'http://127.0.0.1:4000' },
  },
  build: {
    // The Content Security Policy allows no font in a data URL.
    assetsInlineLimit: 0,
    // React, MUI and react-admin, which every page needs, take about 1,000 kB.
    chunkSizeWarningLimit: 1200,
    reportCompressedSize: false,
    rolldownOptions: {
      // MUI marks its modules "use client", which has no meaning without server components.
      onLog: (level, log, handleLog) =>
        log.code === 'MODULE_LEVEL_DIRECTIVE' || handleLog(level, log),
    },
  },
});
