import * as v from 'valibot';
import { LANGUAGES } from '../src/config/languages';
import { BILLING_BEHAVIORS } from './billing.fake';
import { FIXTURE_NAMES } from './fixtures';

const optionsSchema = v.partial(
  v.object({
    billing: v.picklist(BILLING_BEHAVIORS),
    fixture: v.picklist(FIXTURE_NAMES),
    language: v.picklist(LANGUAGES),
    microphone: v.picklist(['denied', 'unavailable', 'unanswered', 'busy']),
    network: v.literal('offline'),
    pager: v.literal('crash'),
    storage: v.picklist(['unreadable', 'unwritable']),
  }),
);

export type PreviewOptions = v.InferOutput<typeof optionsSchema>;

/** Parses the URL parameters that select a preview state. Throws on an unknown value. */
export function readPreviewOptions(search: string): PreviewOptions {
  return v.parse(optionsSchema, Object.fromEntries(new URLSearchParams(search)));
}
