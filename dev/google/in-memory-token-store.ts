import type { TokenStore } from '../../src/adapters/google/token-repository';

type TokenStoreOperation = 'read' | 'write' | 'delete';

export class InMemoryTokenStore implements TokenStore {
  value: string | null = null;
  /** These operations reject, as all do on a keychain before the first unlock. */
  failingOperations: TokenStoreOperation[] = [];

  async readValue(): Promise<string | null> {
    this.assertAvailable('read');
    return this.value;
  }

  async writeValue(value: string): Promise<void> {
    this.assertAvailable('write');
    this.value = value;
  }

  async deleteValue(): Promise<void> {
    this.assertAvailable('delete');
    this.value = null;
  }

  private assertAvailable(operation: TokenStoreOperation): void {
    if (this.failingOperations.includes(operation)) {
      throw new Error(`Keychain is unavailable for operation=${operation}`);
    }
  }
}
