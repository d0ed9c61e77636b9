import { readFileSync } from 'node:fs';
import { build as bundle } from 'esbuild';
import { build as buildWeb } from 'vite';

const { dependencies } = JSON.parse(readFileSync('server/package.json', 'utf8'));

await buildWeb({ root: 'app', logLevel: 'warn' });
await bundle({
  entryPoints: ['server/src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(dependencies).filter((name) => name !== '@pilates/core'),
});
