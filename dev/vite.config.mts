import react from '@vitejs/plugin-react';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { defineConfig, normalizePath, type Plugin } from 'vite';
import babel from 'vite-plugin-babel';

const devDirectory = path.dirname(fileURLToPath(import.meta.url));
const projectDirectory = normalizePath(path.dirname(devDirectory));

/** Selects the libraries' own web builds. The app has no file with a `.web` extension. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Turns the generated indexes' imports into URLs, since the dev server requests each as a module. */
function inlineAssetUrls(): Plugin {
  return {
    name: 'inline-asset-urls',
    apply: 'serve',
    enforce: 'pre',
    transform: {
      filter: { id: /generated\/(audio|image)Assets\.ts$/ },
      handler: code =>
        code.replace(
          /^import (\w+) from '[./]+(assets\/.+)';$/gm,
          (_statement, name: string, assetPath: string) =>
            `const ${name} = ${JSON.stringify(path.posix.join('/@fs', projectDirectory, assetPath))};`,
        ),
    },
  };
}

export default defineConfig(({ command }) => ({
  root: devDirectory,
  plugins: [
    inlineAssetUrls(),
    babel({
      include: [`${projectDirectory}/{src/components,src/hooks,src/screens,dev}/**/*.{ts,tsx}`],
      babelConfig: {
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      },
    }),
    react(),
  ],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: {
    outDir: path.join(projectDirectory, 'build/preview'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2500,
  },
}));
