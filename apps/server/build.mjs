import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/auditCommand.ts', 'src/createAdminCommand.ts'],
  outdir: 'dist',
  entryNames: '[name]',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // @cocuyo/core is TypeScript source, so it is bundled; the rest loads from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@cocuyo/core'),
});
await cp('src/database/migrations', 'dist/migrations', { recursive: true });
