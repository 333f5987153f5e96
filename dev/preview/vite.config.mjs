import {defineConfig} from 'vite';

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

// Several React Native libraries publish JSX in .js files.
const rolldownOptions = {moduleTypes: {'.js': 'jsx'}};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  define: {__DEV__: JSON.stringify(mode === 'development'), global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  optimizeDeps: {rolldownOptions: {...rolldownOptions, resolve: {extensions: EXTENSIONS}}},
  build: {rolldownOptions, outDir: '../../output/preview', emptyOutDir: true},
}));
