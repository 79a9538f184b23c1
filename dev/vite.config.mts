import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { createPdfPlugin } from './pdf/pdfPlugin.mts';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const WORKLET_PACKAGES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables|keyboard-controller)\/.*\.js$/;

/** Compiles the libraries' worklets, as Metro's Babel configuration does for the phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: WORKLET_PACKAGES, code: /worklet|useAnimated|useDerivedValue|Gesture/ },
    async handler(code, filename) {
      const plugins = ['react-native-worklets/plugin'];
      const result = await transformAsync(code, { filename, plugins, configFile: false });
      return { code: result?.code ?? code, map: null };
    },
  },
};

/** The dev server has no `require`, so the lazily required editions become imports. */
const requiredJsonPlugin: Plugin = {
  name: 'required-json',
  apply: 'serve',
  transform: {
    filter: { id: /src\/data\/editionLoaders\.ts/ },
    handler(code) {
      const imports: string[] = [];
      const body = code.replace(/require\((["'].+?\.json["'])\)/g, (_call, path) => {
        const name = `json${imports.length}`;
        imports.push(`import ${name} from ${path};`);
        return name;
      });
      return { code: imports.join('') + body, map: null };
    },
  },
};

const backendUrl = process.env.PREVIEW_BACKEND_URL;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: '../assets/bundled',
  clearScreen: false,
  plugins: [workletsPlugin, requiredJsonPlugin, createPdfPlugin()],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    'import.meta.env.HAS_BACKEND': Boolean(backendUrl),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.ttf': 'empty' },
      plugins: [workletsPlugin],
    },
  },
  server: {
    port: 5173,
    strictPort: true,
    proxy: backendUrl
      ? { '/api': { target: backendUrl, rewrite: path => path.replace(/^\/api/, '') } }
      : undefined,
  },
  build: { outDir: '../dist/preview', emptyOutDir: true, chunkSizeWarningLimit: 5000 },
}));
