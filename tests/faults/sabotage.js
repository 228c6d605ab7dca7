// Shows that the tests can fail: breaks one safeguard at a time in a scratch copy of the checkout.
import { execFileSync, spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../launcher/folders.js';
import { launch } from '../../launcher/launch.js';
import { ensurePostgres } from '../../launcher/programs/postgres.js';

const ACCEPT_REPEATS = [
  '));\n  get diagnostics',
  ')) on conflict (user_id, mutation_id) do update set refusal = null;\n  get diagnostics',
];

const SABOTAGES = [
  {
    name: 'the check for a repeated id',
    file: 'supabase/sql/foundation/6_outcomes.sql',
    edits: [ACCEPT_REPEATS],
    test: 'tests/database/push.test.ts',
  },
  {
    name: 'deduplication',
    file: 'supabase/sql/foundation/6_outcomes.sql',
    edits: [
      ACCEPT_REPEATS,
      ['and mutation_id = m.id;', 'and false;'],
      [
        'values (m.user_id, m.id, refused);',
        'values (m.user_id, m.id, refused) on conflict do nothing;',
      ],
    ],
    test: 'tests/sync/simulation.test.ts',
  },
  {
    name: 'the stream lock',
    file: 'supabase/sql/foundation/4_streams.sql',
    edits: [['where id = stream for update)', 'where id = stream)']],
    test: 'tests/database/concurrency.test.ts',
  },
  {
    name: 'the policy on private messages',
    file: 'supabase/sql/messages.sql',
    edits: [['not private or thread_id in (select signed_in.private_thread_ids())', 'true']],
    test: 'tests/database/access.test.ts',
  },
  {
    name: 'a row of a prediction',
    file: 'packages/core/src/profiles/mutations.ts',
    edits: [['if (member) draft.put(memberships, { ...member, ...fields });', '']],
    test: 'tests/sync/predictions.test.ts',
  },
  {
    name: 'a whole prediction',
    file: 'packages/core/src/workspaces/mutations.ts',
    edits: [['predict(draft,', 'forgotten(draft,']],
    test: 'tests/sync/predictions.test.ts',
  },
];

await launch(async () => {
  await ensurePostgres();
  const copy = fs.mkdtempSync(join(tmpdir(), 'ttt-sabotage-'));
  try {
    copyCheckout(copy);
    return SABOTAGES.map((sabotage) => isCaught(copy, sabotage)).every(Boolean) ? 0 : 1;
  } finally {
    fs.rmSync(copy, { recursive: true, force: true });
  }
});

/** Dependencies are linked, but the project's own packages must lead into the copy. */
function copyCheckout(copy) {
  const files = execFileSync('git', ['ls-files', '-z'], { cwd: ROOT, encoding: 'utf8' });
  for (const file of files.split('\0').filter(Boolean))
    fs.cpSync(join(ROOT, file), join(copy, file));
  const own = 'node_modules/@ttt';
  fs.cpSync(join(ROOT, own), join(copy, own), { recursive: true, verbatimSymlinks: true });
  const inside = (folder) => fs.readdirSync(join(ROOT, folder)).map((name) => join(folder, name));
  const nested = ['apps', 'packages'].flatMap(inside).map((path) => join(path, 'node_modules'));
  for (const path of [...inside('node_modules'), ...nested]) {
    if (path === own || !fs.existsSync(join(ROOT, path))) continue;
    fs.symlinkSync(join(ROOT, path), join(copy, path));
  }
}

function isCaught(copy, { name, file, edits, test }) {
  const path = join(copy, file);
  const intact = fs.readFileSync(path, 'utf8');
  let broken = intact;
  for (const [from, to] of edits) {
    if (!broken.includes(from)) throw new Error(`${file} no longer has "${from}".`);
    broken = broken.replace(from, to);
  }
  const before = runTests(copy, test);
  if (!before.success) throw new Error(`${test} fails with nothing broken.`);

  fs.writeFileSync(path, broken);
  const failed = runTests(copy, test)
    .testResults.flatMap(({ assertionResults }) => assertionResults)
    .filter(({ status }) => status === 'failed');
  fs.writeFileSync(path, intact);

  console.log(`${failed.length > 0 ? 'caught' : 'MISSED'}  ${name}`);
  for (const { fullName, failureMessages } of failed) {
    console.log(`  ${fullName}\n    ${failureMessages[0].split('\n')[0]}`);
  }
  return failed.length > 0;
}

function runTests(copy, test) {
  const report = join(copy, 'report.json');
  fs.rmSync(report, { force: true });
  spawnSync('vitest', ['run', test, '--reporter=json', `--outputFile=${report}`], { cwd: copy });
  return JSON.parse(fs.readFileSync(report, 'utf8'));
}
