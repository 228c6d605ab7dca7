import type { ClientBase, Connection, Submittable } from 'pg';

export interface Statement {
  /** Prepared once per connection, so it must come from a bounded set. */
  text: string;
  values: string[];
}

type FirstValues = (string | null)[];

/**
 * Runs statements as one transaction in one round trip, and gives the first value of each as text.
 * They share a single Sync message, at which PostgreSQL commits them all or none. `pg` sends a
 * Sync after every query, so this uses its interface for custom queries.
 */
export function runBatch(client: ClientBase, statements: Statement[]): Promise<FirstValues> {
  return new Promise((resolve, reject) => {
    client.query(new Batch(statements, resolve, reject));
  });
}

const names = new Map<string, string>();
const preparedOn = new WeakMap<Connection, Set<string>>();

class Batch implements Submittable {
  readonly #statements: Statement[];
  readonly #resolve: (values: FirstValues) => void;
  readonly #values: FirstValues = [];
  #current: string | null | undefined;
  #prepared = new Set<string>();
  readonly handleError: (error: Error) => void;

  constructor(
    statements: Statement[],
    resolve: (values: FirstValues) => void,
    reject: (error: Error) => void,
  ) {
    this.#statements = statements;
    this.#resolve = resolve;
    this.handleError = reject;
  }

  submit(connection: Connection) {
    this.#prepared = preparedOn.get(connection) ?? this.#prepared;
    preparedOn.set(connection, this.#prepared);
    connection.stream.cork();
    for (const { text, values } of this.#statements) {
      const name = nameOf(text);
      if (!this.#prepared.has(text)) {
        // A batch that failed may have got as far as preparing it.
        connection.close({ type: 'S', name }, true);
        connection.parse({ name, text, types: [] }, true);
      }
      connection.bind({ statement: name, values }, true);
      connection.execute({}, true);
    }
    connection.sync();
    connection.stream.uncork();
  }

  handleDataRow({ fields }: { fields: FirstValues }) {
    if (this.#current === undefined) this.#current = fields[0];
  }

  handleCommandComplete() {
    this.#values.push(this.#current ?? null);
    this.#current = undefined;
  }

  /** Called after the commit, and not at all after an error. */
  handleReadyForQuery() {
    for (const { text } of this.#statements) this.#prepared.add(text);
    this.#resolve(this.#values);
  }
}

function nameOf(text: string): string {
  const name = names.get(text) ?? `batch_${names.size}`;
  names.set(text, name);
  return name;
}
