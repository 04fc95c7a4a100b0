import { mockPhone } from '../../../tests/support/mock-phone-bindings';

import { sql } from 'drizzle-orm';

import { openDatabase } from './open-database';

function openWithTable() {
  const database = openDatabase();
  database.run(sql`CREATE TABLE notes (id INTEGER PRIMARY KEY)`);
  return database;
}

test('reads the rows that it wrote', () => {
  const database = openWithTable();
  database.run(sql`INSERT INTO notes VALUES (${1}), (${2})`);
  expect(database.all(sql`SELECT id FROM notes`)).toEqual([{ id: 1 }, { id: 2 }]);
  expect(database.get(sql`SELECT id FROM notes`)).toEqual({ id: 1 });
});

test('rolls back a transaction whose statement fails', () => {
  const database = openWithTable();
  const insertTwice = () =>
    database.transaction((transaction) => {
      transaction.run(sql`INSERT INTO notes VALUES (${1})`);
      transaction.run(sql`INSERT INTO notes VALUES (${1})`);
    });
  expect(insertTwice).toThrow();
  expect(database.values(sql`SELECT count(*) FROM notes`)).toEqual([[0]]);
});

test('keeps at most 64 statements open', () => {
  const database = openDatabase();
  for (let index = 0; index < 1000; index += 1) database.values(sql.raw(`SELECT ${index}`));
  expect(mockPhone.openStatementCount).toBeLessThanOrEqual(64);
});
