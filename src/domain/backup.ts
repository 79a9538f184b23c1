/** The backup file: its format, its validation, and the rule that merges it with stored records. */
import { z } from 'zod';
import { calculationSummarySchema } from './calculation';
import { issuerSchema, quoteSequenceSchema } from './quote';
import { type RecordIdentity, timestampSchema } from './record';
import { routeSummarySchema } from './route';
import { polylineSchema } from './routingApi';
import { preferencesSchema, settingsSchema } from './settings';
import { vehicleSchema } from './vehicle';

export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const APP_ID = 'br.com.fretefirme';
const BACKUP_VERSION = 1;

const polylineField = { polyline: polylineSchema.nullable() };
const [quickSchema, fullSchema] = calculationSummarySchema.options;

function createListSchema<Item extends RecordIdentity>(itemSchema: z.ZodType<Item>) {
  return z.array(itemSchema).superRefine((records, context) => {
    const ids = new Set<string>();
    records.forEach(({ id }, index) => {
      if (ids.has(id)) {
        context.addIssue({ code: 'custom', path: [index, 'id'], message: `id "${id}" repeats` });
      }
      ids.add(id);
    });
  });
}

/** A list of at most one record, whose id is the name of its kind. */
function createSingletonSchema<Item extends RecordIdentity>(id: string, schema: z.ZodType<Item>) {
  return createListSchema(schema.refine(record => record.id === id, { path: ['id'] }));
}

const recordsSchema = z.object({
  calculations: createListSchema(
    z.discriminatedUnion('kind', [
      quickSchema.extend(polylineField),
      fullSchema.extend(polylineField),
    ]),
  ),
  routes: createListSchema(routeSummarySchema.extend(polylineField)),
  vehicles: createListSchema(vehicleSchema),
  settings: createSingletonSchema('settings', settingsSchema),
  preferences: createSingletonSchema('preferences', preferencesSchema),
  issuer: createSingletonSchema('issuer', issuerSchema),
  quoteSequence: createSingletonSchema('quoteSequence', quoteSequenceSchema),
});

const headerSchema = z.object({
  app: z.literal(APP_ID),
  backupVersion: z.coerce.number().int().min(1),
});
const backupSchema = z.object({ exportedAt: timestampSchema, records: recordsSchema });

export const RECORD_KINDS = recordsSchema.keyof().options;

export type Backup = z.infer<typeof backupSchema>;
export type BackupRecords = Backup['records'];
export type RecordKind = keyof BackupRecords;

export type BackupRefusal =
  | { cause: 'tooLarge' | 'empty' | 'foreign' | 'truncated' | 'newerVersion' }
  | { cause: 'invalidRecord'; path: string };

type ParsedBackup =
  { status: 'valid'; backup: Backup } | { status: 'refused'; refusal: BackupRefusal };

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/**
 * Returns null when the file would be over `MAX_BACKUP_BYTES`. The text is pure ASCII, so its
 * length is its size, and an editor that saves it in a legacy code page damages no accent.
 */
export function serializeBackup(backup: Backup): string | null {
  const json = JSON.stringify({ app: APP_ID, backupVersion: BACKUP_VERSION, ...backup });
  const text = json.replace(/[\u0080-\uffff]/g, escapeCharacter);
  return text.length > MAX_BACKUP_BYTES ? null : text;
}

function createRefusal(refusal: BackupRefusal): ParsedBackup {
  return { status: 'refused', refusal };
}

function validateBackup(json: unknown): ParsedBackup {
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return createRefusal({ cause: 'foreign' });
  }
  if (header.data.backupVersion > BACKUP_VERSION) {
    return createRefusal({ cause: 'newerVersion' });
  }
  const result = backupSchema.safeParse(json);
  if (!result.success) {
    const path = z.core.toDotPath(result.error.issues[0]?.path ?? []);
    return createRefusal({ cause: 'invalidRecord', path });
  }
  return { status: 'valid', backup: result.data };
}

/** Validates the whole text of a backup file. */
export function parseBackup(fileText: string): ParsedBackup {
  if (fileText.length > MAX_BACKUP_BYTES) {
    return createRefusal({ cause: 'tooLarge' });
  }
  // trim() also removes a byte-order mark, which JSON.parse rejects.
  const text = fileText.trim();
  if (text === '') {
    return createRefusal({ cause: 'empty' });
  }
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return createRefusal({ cause: text.includes(`"${APP_ID}"`) ? 'truncated' : 'foreign' });
  }
  return validateBackup(json);
}

/** Quote sequences compare by number, whatever their dates, so that no number is issued twice. */
function isNewer(incoming: RecordIdentity, stored: RecordIdentity): boolean {
  if ('lastNumber' in incoming && 'lastNumber' in stored) {
    return Number(incoming.lastNumber) > Number(stored.lastNumber);
  }
  return incoming.updatedAt > stored.updatedAt;
}

export interface MergePlan<Item> {
  added: Item[];
  updated: Item[];
  /** The stored record is the same or newer. */
  kept: Item[];
}

/** Merges by id: the newer record wins, and the stored one wins a tie. */
export function planMerge<Item extends RecordIdentity>(
  incomingRecords: readonly Item[],
  findStoredRecord: (id: string) => RecordIdentity | undefined,
): MergePlan<Item> {
  const plan: MergePlan<Item> = { added: [], updated: [], kept: [] };
  for (const incoming of incomingRecords) {
    const stored = findStoredRecord(incoming.id);
    if (!stored) {
      plan.added.push(incoming);
    } else {
      plan[isNewer(incoming, stored) ? 'updated' : 'kept'].push(incoming);
    }
  }
  return plan;
}
