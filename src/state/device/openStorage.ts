import { openAsync } from '@op-engineering/op-sqlite';
import { openSqliteStorage } from '../storage/sqliteStorage';
import type { Storage } from '../storage/Storage';
import { databaseFolder } from './databaseFolder';

export async function openStorage(): Promise<Storage> {
  const location = await databaseFolder();
  const connection = await openAsync({
    name: 'exams.sqlite',
    ...(location && { location }),
  });
  return openSqliteStorage({
    execute: async (sql, values) =>
      (await connection.execute(sql, values)).rows,
  });
}
