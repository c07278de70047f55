import { exitOnStartupError } from '@cocuyo/server/startupError';
import { concurrently } from 'concurrently';
import accounts from './accounts.json';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './server/databases';
import { readDevConfig } from './server/devConfig';

const COMMANDS = [
  { name: 'api', command: 'tsx watch --clear-screen=false dev/server/main.ts' },
  { name: 'phone', command: 'npm start -w dev/mobile' },
  { name: 'preview', command: 'npm start -w dev/preview' },
  { name: 'backoffice', command: 'npm run dev -w apps/backoffice' },
];

function printSection(title: string, rows: [label: string, value: string][]): void {
  const lines = rows.map(([label, value]) => `  ${label.padEnd(20)}${value}`);
  console.log([title, ...lines, ''].join('\n'));
}

async function launchDevProcesses(): Promise<void> {
  const { ports } = readDevConfig(process.env);
  // Fails before any process starts if PostgreSQL does not answer.
  await createDatabaseIfMissing(DEV_DATABASE_URL);

  printSection('Addresses', [
    ['Browser preview', 'http://localhost:8082'],
    ['Metro for a phone', 'http://localhost:8081'],
    ['Back office', 'http://localhost:5173/backoffice/'],
    ['API', `http://localhost:${ports.api}`],
  ]);
  printSection(
    'Test logins',
    Object.entries(accounts).map(([role, { email, password }]) => [role, `${email} / ${password}`]),
  );

  const { result } = concurrently(COMMANDS, { killOthersOn: ['failure'], prefixColors: ['auto'] });
  await result.catch(() => {
    process.exitCode = 1;
  });
}

await launchDevProcesses().catch(exitOnStartupError);
