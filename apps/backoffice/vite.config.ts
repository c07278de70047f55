import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/backoffice/',
  plugins: [react()],
  clearScreen: false,
  server: {
    port: 5173,
    strictPort: true,
    // As in production, the API answers every path of this origin outside /backoffice.
    proxy: { '^/(?!backoffice|$)': `http://127.0.0.1:${process.env.PORT || 3000}` },
  },
});
