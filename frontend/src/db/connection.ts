// The little that the app asks of SQLite, so that tests can bring their own build of it.

export type Parameter = string | number | null;

export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: Parameter[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: Parameter[]): Promise<Row[]>;
}

export const DATABASE_NAME = "walkthrough.db";

/** A browser lets only one tab have the database. */
export class OpenElsewhere extends Error {}
