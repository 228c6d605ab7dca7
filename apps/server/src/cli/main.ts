import { dataHome } from '@ttt/launcher/folders';
import { Command } from 'commander';
import { explain } from './explain.ts';
import { migrateCommand } from './migrate.ts';
import { serve } from './serve.ts';

// Whatever this process creates is for its own user alone.
process.umask(0o077);

const program = new Command('team-task-threads')
  .description('Serves Team Task Threads: the API, the web app and a private PostgreSQL.')
  .option('--port <number>', 'the port to listen on (default: 3000)')
  .option('--data <folder>', `where data is kept (default: ${dataHome()})`)
  .option('--host [address]', 'open the server to other machines, on all addresses or on one')
  .option('--demo', 'try it with a made-up team, in a data folder of its own')
  .addHelpText(
    'after',
    '\nSettings such as SMTP_URL come from the environment: see docs/running.md.',
  )
  .showSuggestionAfterError(false)
  .action(serve);

program
  .command('migrate')
  .description('bring the database that DATABASE_URL names up to date, then exit')
  .action(migrateCommand);

// Not a top-level await: the bundle's lazily loaded parts import this module, and would wait for ever.
program.parseAsync().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(explain(error) ?? error);
    process.exit(1);
  },
);
