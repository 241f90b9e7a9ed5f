import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: 'dev',
  // The worklets plugin cannot read a source file whose path has Vite's ?v= suffix.
  plugins: [
    rnw({
      babel: {
        plugins: [
          ['react-native-worklets/plugin', { disableSourceMaps: true }],
        ],
      },
    }),
  ],
  // Pre-bundling skips Babel, which react-native-sortables needs.
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm', 'react-native-sortables'],
  },
  server: { port: Number(process.env.PREVIEW_PORT ?? 5173) },
});
