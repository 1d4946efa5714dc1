import content from '../../../content/helplines.json';
import type { Language } from '../i18n/languages';
import type { ServiceFilter } from './services';

export interface Helpline {
  id: string;
  /** Exactly as dialled, with spaces for reading. */
  number: string;
  category?: string;
  isOpen24Hours: boolean;
  isFree: boolean;
  name: Record<Language, string>;
  purpose: Record<Language, string>;
}

export const HELPLINES: readonly Helpline[] = content.helplines;

const ALL_LINES: readonly Helpline[] = [...HELPLINES, ...content.complaintLines];

/** Each filter has at least two lines, because a single line has been out of service before. */
const HELPLINE_IDS_BY_FILTER: Record<ServiceFilter, string[]> = {
  all: ['emergency', 'gbv-command-centre', 'shelter-helpline'],
  shelter: ['shelter-helpline', 'gbv-command-centre'],
  counselling: ['gbv-command-centre', 'stop-gender-violence', 'childline'],
  legal_aid: ['legal-aid', 'gbv-command-centre'],
  health: ['emergency', 'ambulance'],
  care_centre: ['emergency', 'gbv-command-centre'],
  police: ['emergency', 'police'],
};

export function findHelpline(id: string): Helpline | undefined {
  return ALL_LINES.find((helpline) => helpline.id === id);
}

export function getHelpline(id: string): Helpline {
  const helpline = findHelpline(id);
  if (!helpline) throw new Error(`content/helplines.json has no line with id=${id}`);
  return helpline;
}

export function getHelplinesForFilter(filter: ServiceFilter): Helpline[] {
  return HELPLINE_IDS_BY_FILTER[filter].map(getHelpline);
}
