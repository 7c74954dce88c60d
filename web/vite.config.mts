import { defineConfig, mergeConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { createSharedConfig } from '../vite.shared.mts';

/** Static hosts answer unknown paths with 404.html, so a first visit to any address opens the app. */
function createFallbackPagePlugin(): Plugin {
  return {
    name: 'fallback-page',
    enforce: 'post',
    generateBundle(_options, bundle) {
      const indexPage = bundle['index.html'];
      if (indexPage?.type === 'asset') {
        this.emitFile({ type: 'asset', fileName: '404.html', source: indexPage.source });
      }
    },
  };
}

/**
 * Chromium compiles a classic script completely while the service worker caches it. A module is
 * compiled function by function on first use, which slows the start and each screen's first opening.
 */
const classicScriptPlugin: Plugin = {
  name: 'classic-script',
  apply: 'build',
  config: () => ({
    define: { 'import.meta.url': 'location.href', 'import.meta.resolve': 'undefined' },
    build: {
      cssCodeSplit: false,
      modulePreload: false,
      rolldownOptions: { output: { format: 'iife' } },
    },
  }),
  transformIndexHtml: html => html.replace('<script type="module"', '<script defer'),
};

const progressiveWebAppPlugin = VitePWA({
  injectRegister: 'script-defer',
  // An update replaces the cache and never reloads the page, so nothing typed is lost; the next
  // load runs it. This relies on the page having loaded all of its code at start-up.
  workbox: {
    skipWaiting: true,
    clientsClaim: true,
    globPatterns: ['**/*.{html,js,css,wasm,woff2,svg,png}'],
    importScripts: ['notificationClick.js'],
    globIgnores: ['404.html'],
  },
  manifest: {
    name: 'Daynotch',
    short_name: 'Daynotch',
    description:
      'Log any measure of your life and understand it. Private, offline and free of ads.',
    theme_color: '#151718',
    background_color: '#151718',
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
});

export default defineConfig(({ mode }) =>
  mergeConfig(createSharedConfig(mode), {
    root: import.meta.dirname,
    plugins: [classicScriptPlugin, createFallbackPagePlugin(), progressiveWebAppPlugin],
    build: { outDir: '../dist' },
  }),
);
