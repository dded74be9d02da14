import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import type { InlineConfig } from 'vite'

/** React Navigation and react-native-svg ship their browser code in `.web.js` files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json']

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url))
}

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: resolvePath('../preview'),
    logLevel: 'warn',
    plugins: [react()],
    // react-native-web's Animated reads `global`.
    define: { global: 'globalThis' },
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    worker: { format: 'es' },
    optimizeDeps: {
      // The scanner follows no worker URL, and a dependency discovered later reloads the page.
      entries: ['index.html', '**/*Worker.ts'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS } },
    },
    // The default would also serve .data/, which holds uploaded audio.
    server: { fs: { allow: ['..', '../../src', '../../node_modules'].map(resolvePath) } },
  }
}
