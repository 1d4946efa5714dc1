import type { i18n as I18n } from 'i18next';

import { createSafeFileName } from '../../documents/zip';
import { getEvidenceTitle } from '../presentation';
import type { Exhibit, ExportRequest } from './types';

export function formatExhibitNumber(number: number): string {
  return String(number).padStart(3, '0');
}

export function compareByTime(first: { at: string }, second: { at: string }): number {
  return Date.parse(first.at) - Date.parse(second.at);
}

/** Numbers the items from the earliest. */
export function buildExhibits(i18n: I18n, { items, format, withheldIds }: ExportRequest): Exhibit[] {
  const t = i18n.getFixedT('en', 'evidence');
  return items
    .map((item) => ({ item, title: getEvidenceTitle(item, t), at: item.incidentAt ?? item.capturedAt }))
    .sort(
      (first, second) =>
        compareByTime(first, second) ||
        Date.parse(first.item.capturedAt) - Date.parse(second.item.capturedAt),
    )
    .map((exhibit, index) => {
      const { item, title } = exhibit;
      const stem = title === item.fileName ? title.replace(/\.[^.]*$/, '') : title;
      const path = `exhibits/${formatExhibitNumber(index + 1)}-${createSafeFileName(stem, item.fileName)}`;
      const hasOriginal = format === 'package' && !withheldIds.includes(item.id);
      return { ...exhibit, number: index + 1, path: hasOriginal ? path : null };
    });
}
