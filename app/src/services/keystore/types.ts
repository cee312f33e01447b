/** The format is in every name, so items of another version are never read, changed or removed. */
export const ITEM_PREFIX = 'remote-alarm.v1.';

export type ItemName = 'alertsToken' | 'refreshToken' | `codes.${string}`;

/** Secrets that the device encrypts and hands to this app without a prompt. */
export interface Keystore {
  clear(): Promise<void>;
  read(name: ItemName): Promise<string | undefined>;
  remove(name: ItemName): Promise<void>;
  write(name: ItemName, secret: string): Promise<void>;
}
