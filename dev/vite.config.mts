import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: 'dev',
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  optimizeDeps: { exclude: ['@sqlite.org/sqlite-wasm'] },
  server: { port: Number(process.env.PREVIEW_PORT ?? 5173) },
});
