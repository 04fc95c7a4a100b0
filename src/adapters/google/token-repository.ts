import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { SyncError } from '../../ports/sync-error';
import { parseJson } from './parse-json';

/** Secure storage for one string. */
export interface TokenStore {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  deleteValue(): Promise<void>;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

const FORMAT_VERSION = 1;

const storedTokensSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  accessToken: v.string(),
  refreshToken: v.pipe(v.string(), v.nonEmpty()),
  expiresAtMs: v.number(),
});

/** Serializes the tokens. Operations run in call order and fail with code `tokenStorage`. */
export class TokenRepository {
  private readonly store: TokenStore;
  private readonly mutex = new Mutex();

  constructor(store: TokenStore) {
    this.store = store;
  }

  /** A value in an unknown format counts as absent, since only a new sign-in can replace it. */
  async readTokens(): Promise<Tokens | null> {
    const value = await this.runOperation('read', () => this.store.readValue());
    return value === null ? null : parseJson(storedTokensSchema, value);
  }

  writeTokens(tokens: Tokens): Promise<void> {
    const value = JSON.stringify({ version: FORMAT_VERSION, ...tokens });
    return this.runOperation('write', () => this.store.writeValue(value));
  }

  deleteTokens(): Promise<void> {
    return this.runOperation('delete', () => this.store.deleteValue());
  }

  private async runOperation<Result>(
    name: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await this.mutex.runExclusive(operation);
    } catch (error) {
      throw new SyncError('tokenStorage', `Token store ${name} failed: ${String(error)}`);
    }
  }
}
