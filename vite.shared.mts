import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

// The .web.* extensions select the libraries' own browser files; the app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** What React Native code needs to run in a browser, for both the web and the dev entry. */
export function createSharedConfig(mode: string): UserConfig {
  return {
    plugins: [react()],
    define: { __DEV__: mode !== 'production', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions } },
    },
    worker: { format: 'es' },
    build: {
      minify: mode === 'production',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
  };
}
