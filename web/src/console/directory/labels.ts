import type { DirectoryEntry, DirectoryEntryRequest, Province, ServiceCategory } from '../../api/generated';

export const CATEGORY_LABELS: Record<ServiceCategory, string> = {
  shelter: 'Shelter',
  counselling: 'Counselling',
  legal_aid: 'Legal aid',
  health: 'Health',
  police: 'Police',
};

export const TYPE_LABELS = { ...CATEGORY_LABELS, care_centre: 'Thuthuzela Care Centre', court: 'Court' };

/** One choice in the form that stands for a category and a kind. */
export type ServiceType = keyof typeof TYPE_LABELS;

export const PROVINCES: Province[] = [
  'Eastern Cape',
  'Free State',
  'Gauteng',
  'KwaZulu-Natal',
  'Limpopo',
  'Mpumalanga',
  'North West',
  'Northern Cape',
  'Western Cape',
];

export function getEntryType({ kind, category }: DirectoryEntry): ServiceType {
  return kind === 'care_centre' || kind === 'court' ? kind : category;
}

export function splitServiceType(type: ServiceType): Pick<DirectoryEntryRequest, 'category' | 'kind'> {
  if (type === 'care_centre') return { category: 'health', kind: type };
  if (type === 'court') return { category: 'legal_aid', kind: type };
  return { category: type, kind: 'standard' };
}
