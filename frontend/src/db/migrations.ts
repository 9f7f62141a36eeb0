// The database's format. Append a step to change it; a step that has shipped is never edited.

export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE commands (
     seq INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     type TEXT NOT NULL,
     key TEXT NOT NULL,
     facility_id TEXT NOT NULL,
     at TEXT NOT NULL,
     data TEXT NOT NULL,
     status TEXT NOT NULL CHECK (status IN ('queued', 'rejected', 'applied', 'settled')),
     reason TEXT
   );
   CREATE TABLE documents (
     shelf TEXT NOT NULL,
     id TEXT NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (shelf, id)
   );`,
];
