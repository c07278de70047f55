import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/backoffice/',
  plugins: [react()],
  clearScreen: false,
  build: {
    rolldownOptions: {
      output: {
        // Libraries change less often than the pages, so browsers keep these chunks across releases.
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/](react|react-dom|react-router)[\\/]/ },
            { name: 'mantine', test: /node_modules[\\/]@mantine[\\/](?!charts)/ },
            { name: 'validation', test: /node_modules[\\/](zod|libphonenumber-js)[\\/]/ },
          ],
        },
      },
    },
  },
  server: {
    port: 5173,
    strictPort: true,
    // As in production, the API answers every path of this origin outside /backoffice.
    proxy: { '^/(?!backoffice|$)': `http://127.0.0.1:${process.env.PORT || 3000}` },
  },
});
