import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { ROOT } from './folders.js';
import { SetupError } from './setup-error.js';

/** @typedef {[program: string, ...args: string[]]} Command */

/** @type {NodeJS.Signals[]} */
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs a command to its end and gives its exit code. A stop signal is passed on to the command,
 * and ends this process once the command has gone.
 * @param {Command} command
 * @param {import('node:child_process').SpawnOptions & { onOutput?: (text: string) => void }} options
 */
export async function run([program, ...args], { onOutput, ...options } = {}) {
  const child = spawn(program, args, {
    stdio: onOutput ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    ...options,
  });
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => onOutput?.(text));
  }

  let stopped = false;
  /** @param {NodeJS.Signals} signal */
  const passOn = (signal) => {
    stopped = true;
    if (child.pid === undefined || child.exitCode !== null || child.signalCode) return;
    // A detached command leads a process group, so its own children hear the signal too.
    process.kill(options.detached ? -child.pid : child.pid, signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  try {
    await once(child, 'close');
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  }

  const code = child.signalCode ? 128 + constants.signals[child.signalCode] : (child.exitCode ?? 1);
  if (stopped) process.exit(code);
  return code;
}

/**
 * Runs a test tool in the project's root, so that a stop signal reaches its workers too.
 * @param {Command} command
 */
export const runTool = (command) =>
  run(command, { cwd: ROOT, detached: true, stdio: ['ignore', 'inherit', 'inherit'] });

/**
 * Runs one step of set-up behind a line of progress. Its output is shown only if it fails.
 * @param {string} title
 * @param {Command} command
 * @param {import('node:child_process').SpawnOptions} options
 */
export async function runStep(title, command, options = {}) {
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  let output = '';

  console.error(`${title}…`);
  const heartbeat = setInterval(() => console.error(`${title}… ${seconds()} s`), 15_000);
  const code = await run(command, {
    ...options,
    detached: true,
    onOutput: (text) => (output += text),
  }).finally(() => clearInterval(heartbeat));

  if (code !== 0) {
    console.error(output.trimEnd());
    throw new SetupError(`${title} failed: the output of "${command.join(' ')}" is above.`);
  }
  console.error(`${title}: done in ${seconds()} s`);
  return output;
}
