import { defineRecordKind } from '../vault/records/record-kind';

export const RISK_SIGNS = [
  'strangulation',
  'gun',
  'threats',
  'separation',
  'stalking',
  'jealousy',
  'forcedSex',
  'pregnancy',
] as const;
export const BAG_ITEMS = [
  'identity',
  'certificates',
  'money',
  'phone',
  'medicine',
  'keys',
  'clothes',
  'courtPapers',
] as const;
export const PLAN_PATHS = ['staying', 'leaving'] as const;
export const PLAN_SECTIONS = ['people', 'places', 'codeWord', 'bag', 'children'] as const;

export type RiskSign = (typeof RISK_SIGNS)[number];
type BagItem = (typeof BAG_ITEMS)[number];
export type PlanPath = (typeof PLAN_PATHS)[number];
export type PlanSection = (typeof PLAN_SECTIONS)[number];
export type PlanQuestion =
  | 'firstPerson'
  | 'secondPerson'
  | 'wayOut'
  | 'travel'
  | 'safePlace'
  | 'codeWord'
  | 'codeWordAction'
  | 'bagPlace'
  | 'children';

export interface SafetyPlan {
  id: string;
  signs: RiskSign[];
  /** Null until she has chosen. Changing it keeps every answer. */
  path: PlanPath | null;
  answers: Partial<Record<PlanQuestion, string>>;
  packedItems: BagItem[];
}

export const SAFETY_PLAN_RECORD = defineRecordKind<SafetyPlan>('safety-plan');

export function createEmptyPlan(id: string): SafetyPlan {
  return { id, signs: [], path: null, answers: {}, packedItems: [] };
}

export function getQuestions(section: PlanSection, path: PlanPath | null): PlanQuestion[] {
  const questions: Record<PlanSection, PlanQuestion[]> = {
    people: ['firstPerson', 'secondPerson'],
    places: path === 'leaving' ? ['safePlace', 'travel', 'wayOut'] : ['wayOut', 'safePlace'],
    codeWord: ['codeWord', 'codeWordAction'],
    bag: ['bagPlace'],
    children: ['children'],
  };
  return questions[section];
}

export function isSectionStarted({ path, answers, packedItems }: SafetyPlan, section: PlanSection): boolean {
  if (section === 'bag' && packedItems.length > 0) return true;
  return getQuestions(section, path).some((question) => Boolean(answers[question]?.trim()));
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
