import { totalmem } from 'node:os';

/** PostgreSQL's settings as arguments, so that every start applies the current ones. */
export function postgresArguments(sockets: string): string[] {
  const memoryMb = Math.min(totalmem(), process.constrainedMemory() || Infinity) / 2 ** 20;
  const settings = {
    listen_addresses: '',
    port: 5432,
    unix_socket_directories: sockets,
    unix_socket_permissions: '0700',
    max_connections: 200,

    fsync: 'on',
    synchronous_commit: 'on',
    full_page_writes: 'on',

    shared_buffers: `${Math.round(Math.min(Math.max(memoryMb / 8, 32), 1024))}MB`,
    effective_cache_size: `${Math.round(memoryMb / 2)}MB`,
    work_mem: '8MB',
    random_page_cost: 1.1,
    // Compiling costs more than any of our queries takes.
    jit: 'off',

    // Errors quote statements, values and rows, which hold users' text. The level `log` ranks
    // above `error` here, so only the life of the cluster itself is written.
    log_min_messages: 'log',
    log_min_error_statement: 'panic',
    log_error_verbosity: 'terse',
    log_parameter_max_length: 0,
    log_checkpoints: 'off',
  };
  return Object.entries(settings).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
}
