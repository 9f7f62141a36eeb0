// Where photos and PDFs are kept.

export interface Files {
  /** Resolves once the bytes are durable. */
  put(key: string, bytes: Uint8Array, contentType: string): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  delete(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
}

const KEY = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** Keys become paths and URLs, so none may climb out of the store. */
export function checkedKey(key: string): string {
  if (!KEY.test(key)) throw new Error(`"${key}" is not a storage key.`);
  return key;
}
