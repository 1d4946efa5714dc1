import type { EvidenceItem } from '../vault/evidence/types';
import type { CaseFile } from './case-file';
import type { CaseDate, Interaction } from './records';

export type TimelineEntry = { id: string; timeMs: number } & (
  | { kind: 'date'; date: CaseDate }
  | { kind: 'interaction'; interaction: Interaction }
  | { kind: 'evidence'; item: EvidenceItem }
);

/** Returns the newest entry first. Evidence counts from its incident if that has a time. */
export function buildTimeline({ dates, interactions, evidence }: CaseFile): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    ...dates.map((date) => ({ kind: 'date' as const, id: date.id, timeMs: Date.parse(date.date), date })),
    ...interactions.map((interaction) => ({
      kind: 'interaction' as const,
      id: interaction.id,
      timeMs: Date.parse(interaction.at),
      interaction,
    })),
    ...evidence.map((item) => ({
      kind: 'evidence' as const,
      id: item.id,
      timeMs: Date.parse(item.incidentAt ?? item.capturedAt),
      item,
    })),
  ];
  return entries.sort((first, second) => second.timeMs - first.timeMs || first.id.localeCompare(second.id));
}
