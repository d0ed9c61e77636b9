import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...extensions.map((extension) => `.web${extension}`), ...extensions],
  },
  server: { proxy: { '/api': 'http://127.0.0.1:3000' } },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  plugins: [
    react(),
    VitePWA({
      injectRegister: 'script-defer',
      workbox: {
        clientsClaim: true,
        globPatterns: ['**/*.{js,css,html,png}'],
        navigateFallbackDenylist: [/^\/api\//],
        importScripts: ['notification-click.js'],
      },
      manifest: {
        name: 'Pilates Instructor',
        short_name: 'Pilates',
        theme_color: '#F7F5F0',
        background_color: '#F7F5F0',
        icons: [192, 512].map((size) => ({ src: `icon-${size}.png`, sizes: `${size}x${size}`, type: 'image/png' })),
      },
    }),
  ],
}));
