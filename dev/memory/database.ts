import { AsyncLocalStorage } from 'node:async_hooks';

/** A foreign key, to a table whose key is that column's value. */
type Reference = [table: object, onDelete: 'cascade' | 'set null'];

export interface TableSpec<Row> {
  key(row: Row): string;
  /** An index for `inGroup`, on a value that a row keeps for life. */
  group?(row: Row): string;
  references?: { [Column in keyof Row]?: Reference };
}

export const keyOf = (...parts: string[]) => parts.join('/');

const undoLog = new AsyncLocalStorage<(() => void)[]>();

/** Rows are copied on the way in. Never change one that comes out: `put` or `update` it. */
export class Table<Row extends object> {
  private readonly rows = new Map<string, Row>();
  private readonly keysByGroup = new Map<string, Set<string>>();

  constructor(
    private readonly spec: TableSpec<Row>,
    private readonly onRemoved: (keys: Set<unknown>) => void,
  ) {}

  get(key: string | null): Row | undefined {
    return key === null ? undefined : this.rows.get(key);
  }

  filter(matches: (row: Row) => unknown): Row[] {
    return [...this.rows.values()].filter(matches);
  }

  inGroup(group: string): Row[] {
    return [...(this.keysByGroup.get(group) ?? [])].flatMap(key => this.rows.get(key) ?? []);
  }

  find(matches: (row: Row) => unknown): Row | undefined {
    return this.filter(matches)[0];
  }

  /** Inserts or replaces. */
  put(row: Row): void {
    const [key, group] = [this.spec.key(row), this.spec.group?.(row)];
    this.write(key, JSON.parse(JSON.stringify(row)));
    if (group)
      this.keysByGroup.set(group, (this.keysByGroup.get(group) ?? new Set<string>()).add(key));
  }

  /** Returns how many rows matched. As in Kysely, an undefined value leaves its column alone. */
  update(
    matches: (row: Row) => unknown,
    patch: Partial<Row> | ((row: Row) => Partial<Row>),
  ): number {
    const rows = this.filter(matches);
    for (const row of rows) {
      const changes = typeof patch === 'function' ? patch(row) : patch;
      this.put({ ...row, ...JSON.parse(JSON.stringify(changes)) });
    }
    return rows.length;
  }

  /** Returns the removed rows. */
  remove(matches: (row: Row) => unknown): Row[] {
    const rows = this.filter(matches);
    const keys = new Set(rows.map(this.spec.key));
    keys.forEach(key => this.write(key, undefined));
    if (keys.size > 0) {
      this.onRemoved(keys);
    }
    return rows;
  }

  followRemoval(parent: object, keys: Set<unknown>): void {
    const { references } = this.spec;
    for (const column in references) {
      const [table, onDelete] = references[column] ?? [];
      const orphaned = (row: Row) => keys.has(row[column]);
      if (table === parent && onDelete === 'cascade') {
        this.remove(orphaned);
      } else if (table === parent) {
        this.update(orphaned, row => ({ ...row, [column]: null }));
      }
    }
  }

  private write(key: string, row: Row | undefined): void {
    const set = (value: Row | undefined) =>
      value ? this.rows.set(key, value) : this.rows.delete(key);
    const before = this.rows.get(key);
    undoLog.getStore()?.push(() => set(before));
    set(row);
  }
}

export class MemoryDatabase {
  private readonly tables = new Map<object, Pick<Table<object>, 'followRemoval'>>();
  private lastTransaction: Promise<unknown> = Promise.resolve();

  table<Row extends object>(spec: TableSpec<Row>): Table<Row> {
    if (!this.tables.has(spec)) {
      this.tables.set(
        spec,
        new Table(spec, keys => this.tables.forEach(table => table.followRemoval(spec, keys))),
      );
    }
    return this.tables.get(spec) as Table<Row>;
  }

  /** Transactions run one at a time, which stands in for every lock. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.lastTransaction.then(async () => {
      const undos: (() => void)[] = [];
      try {
        return await undoLog.run(undos, work);
      } catch (error) {
        undos.reverse().forEach(undo => undo());
        throw error;
      }
    });
    this.lastTransaction = Promise.allSettled([result]);
    return result;
  }
}
