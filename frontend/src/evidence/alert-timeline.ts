import { array, object, string } from 'yup';

import { logError } from '../runtime/log-error';
import type { SignedText } from '../vault/evidence/types';

/** The control room's internal steps are in the signed file but are not listed. */
const LISTED_KINDS = [
  'started',
  'contacts_queued',
  'duress',
  'acknowledged',
  'responder_sent',
  'arrived',
  'cancelled',
  'marked_safe',
  'resolved',
] as const;

const timelineSchema = object({
  events: array(
    object({ kind: string().required(), at: string().datetime({ allowOffset: true }).required() }),
  ).required(),
});

export interface TimelineEvent {
  kind: (typeof LISTED_KINDS)[number];
  at: string;
}

/** Returns null for a document that this version cannot read; it is still exported unchanged. */
export function parseAlertTimeline({ text }: SignedText): TimelineEvent[] | null {
  try {
    return timelineSchema.validateSync(JSON.parse(text)).events.flatMap((event) => {
      const kind = LISTED_KINDS.find((listedKind) => listedKind === event.kind);
      return kind ? [{ kind, at: event.at }] : [];
    });
  } catch (error) {
    logError('parseAlertTimeline', error);
    return null;
  }
}
