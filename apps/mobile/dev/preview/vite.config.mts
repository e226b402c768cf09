import { fileURLToPath } from 'node:url';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { createLogger, defineConfig, type Logger } from 'vite';

// Third-party UI libraries ship their browser implementations as `.web.js` files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

function createWorkletsPlugin(): ReturnType<typeof babel> {
  return babel({
    include: /[\\/](apps[\\/]mobile[\\/]src|react-native-(gesture-handler|keyboard-controller))[\\/].*\.[jt]sx?($|\?)/,
    exclude: [],
    presets: [
      {
        preset: { plugins: ['react-native-worklets/plugin'] },
        rolldown: { filter: { code: /worklet|react-native-(reanimated|gesture-handler)/ } },
      },
    ],
  });
}

/** Omits the error that the proxy logs whenever a page closes with an open WebSocket. */
function createPreviewLogger(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!/ws proxy.*(ECONNRESET|EPIPE|ended by the other party)/s.test(message)) logger.error(message, options);
    },
  };
}

export default defineConfig(({ command }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  publicDir: fileURLToPath(new URL('../../../../dev/demo-photos', import.meta.url)),
  appType: 'mpa',
  logLevel: 'warn',
  customLogger: createPreviewLogger(),
  plugins: [react(), createWorkletsPlugin()],
  // A build is a production build also under a test runner, which sets NODE_ENV to `test`.
  oxc: { jsx: { development: command === 'serve' } },
  define: {
    __DEV__: command === 'serve',
    'process.env.NODE_ENV': JSON.stringify(command === 'serve' ? 'development' : 'production'),
    global: 'globalThis',
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  worker: { format: 'es' },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: ['index.html', 'phone.html'], checks: { bundlerTimings: false } },
  },
}));
