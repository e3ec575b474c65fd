/** Encrypted storage for the serialized session. */
export interface TokenVault {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
