import * as v from 'valibot';
import type { StoredRecords } from '../domain/records';
import {
  cardProgressSchema,
  earnedStickerSchema,
  entitlementSchema,
  offerCodeLogEntrySchema,
  playDaySchema,
  progressSchema,
  recordingSchema,
  settingsSchema,
} from './recordSchemas';

/** Every key holds the JSON of `{ version, data }`. */
const FORMAT_VERSION = 1;

export type RecordKey = keyof StoredRecords;

interface RecordFormat<Value> {
  schema: v.GenericSchema<Value>;
  /** Returns the valid parts of `data`, which failed `schema`. */
  recoverValue(data: unknown, defaultValue: Value): Value;
}

function getField(data: unknown, fieldName: string): unknown {
  return v.is(v.record(v.string(), v.unknown()), data) ? data[fieldName] : undefined;
}

function keepValidItems<Item>(itemSchema: v.GenericSchema<Item>, data: unknown): Item[] {
  return Array.isArray(data) ? data.filter(item => v.is(itemSchema, item)) : [];
}

function createListFormat<Item>(itemSchema: v.GenericSchema<Item>): RecordFormat<Item[]> {
  return { schema: v.array(itemSchema), recoverValue: data => keepValidItems(itemSchema, data) };
}

function createObjectFormat<Value extends object>(
  schema: v.GenericSchema<Value>,
): RecordFormat<Value> {
  return {
    schema,
    recoverValue(data, defaultValue) {
      let value = defaultValue;
      for (const fieldName of Object.keys(defaultValue)) {
        const candidate = { ...value, [fieldName]: getField(data, fieldName) };
        if (v.is(schema, candidate)) {
          value = candidate;
        }
      }
      return value;
    },
  };
}

const recordFormats: { [Key in RecordKey]: RecordFormat<StoredRecords[Key]> } = {
  settings: createObjectFormat(settingsSchema),
  progress: {
    schema: progressSchema,
    recoverValue: data => ({
      cardProgress: keepValidItems(cardProgressSchema, getField(data, 'cardProgress')),
      earnedStickers: keepValidItems(earnedStickerSchema, getField(data, 'earnedStickers')),
    }),
  },
  playDays: createListFormat(playDaySchema),
  recordings: createListFormat(recordingSchema),
  entitlement: createObjectFormat(entitlementSchema),
  offerCodeLog: createListFormat(offerCodeLogEntrySchema),
};

export const RECORD_KEYS = Object.keys(recordFormats) as RecordKey[];

export function serializeRecord(value: StoredRecords[RecordKey]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

/** Parses the stored `text` of `key`. When it is invalid, `value` holds its valid parts. */
export function parseRecord<Key extends RecordKey>(
  key: Key,
  text: string,
  defaultValue: StoredRecords[Key],
): { value: StoredRecords[Key]; isValid: boolean } {
  const { schema, recoverValue } = recordFormats[key];
  const envelope = v.safeParse(v.pipe(v.string(), v.parseJson()), text).output;
  const data = getField(envelope, 'data');
  if (getField(envelope, 'version') === FORMAT_VERSION && v.is(schema, data)) {
    return { value: data, isValid: true };
  }
  return { value: recoverValue(data, defaultValue), isValid: false };
}
