import { defineConfig } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    // Readable names in the stack traces of end-to-end failures.
    minify: false,
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    // The preview calls the API on its own origin, so the server needs no CORS settings.
    proxy: {
      '/api': {
        target: process.env.API_URL ?? 'http://127.0.0.1:8000',
        rewrite: path => path.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
}));
