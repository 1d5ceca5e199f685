import { defineConfig } from 'vite';

// React Native libraries ship their own browser variants under these extensions.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
  },
  server: {
    proxy: {
      '/api': {
        target: process.env.SERVER_URL ?? 'http://127.0.0.1:8080',
        ws: true,
        rewrite: path => path.slice('/api'.length),
        configure(proxy) {
          proxy.on('proxyReqWs', (proxyRequest, request) => {
            const parameters = new URLSearchParams(request.url?.split('?')[1]);
            parameters.forEach((value, name) =>
              proxyRequest.setHeader(name, value),
            );
          });
        },
      },
    },
  },
}));
