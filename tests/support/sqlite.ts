import Sqlite from 'better-sqlite3';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openSqliteStorage } from '../../src/state/storage/sqliteStorage';
import { databaseOn } from './databaseOn';

const folders = [];
const connections = [];

export function closeConnections() {
  connections.splice(0).forEach(connection => connection.close());
}

afterEach(() => {
  closeConnections();
  folders.splice(0).forEach(folder => rmSync(folder, { recursive: true }));
});

export function newFile() {
  folders.push(mkdtempSync(join(tmpdir(), 'exams-')));
  return join(folders.at(-1), 'exams.sqlite');
}

export function connectTo(file) {
  connections.push(new Sqlite(file));
  return connections.at(-1);
}

/** `before` sees each statement first, and may delay it or throw. */
export const openFile = (file, before) =>
  openSqliteStorage(databaseOn(connectTo(file), before));

export function contentsOf(file) {
  const connection = new Sqlite(file);
  const tables = connection
    .prepare(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    )
    .pluck()
    .all();
  const contents = Object.fromEntries(
    tables.map(table => [
      table,
      connection.prepare(`SELECT * FROM ${table}`).all(),
    ]),
  );
  const integrity = connection.pragma('integrity_check', { simple: true });
  connection.close();
  return { integrity, ...contents };
}
