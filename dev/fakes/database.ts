import type { Database as SqlJsDatabase, Statement } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database, SqlValue } from '../../src/adapters/types';

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class MemoryDatabase implements Database {
  private readonly statementsBySource = new Map<string, Statement>();

  private constructor(private readonly connection: SqlJsDatabase) {}

  static async open(fileContent?: Uint8Array): Promise<MemoryDatabase> {
    const sqlJs = await initSqlJs();
    return new MemoryDatabase(new sqlJs.Database(fileContent));
  }

  execSync(source: string): void {
    this.connection.exec(source);
  }

  runSync(source: string, params: SqlValue[]): { changes: number } {
    this.getAllSync(source, params);
    return { changes: this.connection.getRowsModified() };
  }

  getFirstSync<Row>(source: string, params: SqlValue[]): Row | null {
    return this.getAllSync<Row>(source, params)[0] ?? null;
  }

  getAllSync<Row>(source: string, params: SqlValue[]): Row[] {
    const statement = this.statementsBySource.get(source) ?? this.connection.prepare(source);
    this.statementsBySource.set(source, statement);
    try {
      statement.bind(params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.reset();
    }
  }

  withTransactionSync(task: () => void): void {
    this.execSync('BEGIN');
    try {
      task();
      this.execSync('COMMIT');
    } catch (error) {
      this.execSync('ROLLBACK');
      throw error;
    }
  }

  exportFile(): Uint8Array {
    const fileContent = this.connection.export();
    // export() reopens the connection, which frees its statements and resets its settings.
    this.statementsBySource.clear();
    this.execSync('PRAGMA foreign_keys = ON');
    return fileContent;
  }
}
