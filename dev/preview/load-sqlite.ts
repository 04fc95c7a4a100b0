import type { InitSqlJsStatic, SqlJsStatic } from 'sql.js';

/* eslint-disable @typescript-eslint/no-require-imports -- Neither file has type declarations. */
const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-browser.js');
const wasmUrl: string = require('sql.js/dist/sql-wasm-browser.wasm');
/* eslint-enable @typescript-eslint/no-require-imports */

export function loadSqlite(): Promise<SqlJsStatic> {
  return initSqlJs({ locateFile: () => wasmUrl });
}
