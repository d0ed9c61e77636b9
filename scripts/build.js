import { readFileSync } from 'node:fs';
import { build as bundle } from 'esbuild';
import { build as buildWeb } from 'vite';

// Core is TypeScript source, and from dist/ Node would find the older lru-cache that Babel hoists.
const BUNDLED = ['@pilates/core', 'lru-cache'];

const { dependencies } = JSON.parse(readFileSync('server/package.json', 'utf8'));

await buildWeb({ root: 'app', logLevel: 'warn' });
await bundle({
  entryPoints: ['server/src/main.ts', 'server/src/demo.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
});
