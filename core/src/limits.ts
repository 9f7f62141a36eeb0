// Stated limits. Each is well above real use, and refused with a message that names it.

export const LIMITS = {
  noteLength: 2_000,
  titleLength: 120,
  itemLength: 300,
  reasonLength: 500,
  templateItems: 1_000,
  walkUnits: 20_000,
  walkPhotos: 500,
  batchCommands: 1_000,
  recipients: 10,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
} as const;
