import { millisecondsInDay } from 'date-fns/constants';

import { CASE_DATE_RECORD, CASE_RECORD, INTERACTION_RECORD } from '../../frontend/src/cases/records';
import { CONVERSATION_RECORD } from '../../frontend/src/chat/conversation';
import { REPORT_RECORD } from '../../frontend/src/reports/records';
import type { Vault } from '../../frontend/src/vault/vault';

const ITEMS_PER_RECORD = 10;
const ITEMS_PER_INCIDENT = 3;
const SAMPLE_TEXT = 'He came to the gate at about ten and shouted until the neighbours came out.';

function getPastTimestamp(dayCount: number): string {
  return new Date(Date.now() - dayCount * millisecondsInDay).toISOString();
}

async function saveCase({ records }: Vault, id: string, index: number): Promise<void> {
  await records.save(CASE_RECORD, {
    id,
    title: `Protection order ${index}`,
    reference: `CAS ${index}/01/2027`,
    venue: 'Protea Magistrate’s Court',
    status: 'open',
    createdAt: getPastTimestamp(index),
  });
  await records.save(CASE_DATE_RECORD, {
    id: crypto.randomUUID(),
    caseId: id,
    label: 'Return date',
    date: getPastTimestamp(-index - 1),
    remindDaysBefore: null,
  });
}

function saveInteraction({ records }: Vault, caseId: string, at: string): Promise<void> {
  const details = { withRole: 'Clerk', summary: SAMPLE_TEXT };
  return records.save(INTERACTION_RECORD, { id: crypto.randomUUID(), caseId, at, ...details });
}

function saveReport({ records }: Vault, at: string): Promise<void> {
  return records.save(REPORT_RECORD, {
    id: crypto.randomUUID(),
    submissionId: crypto.randomUUID(),
    status: 'draft',
    refusalCode: null,
    officialType: 'police',
    institution: 'Example Police Station',
    incidentAt: at,
    updatedAt: at,
    place: 'Soweto',
    description: SAMPLE_TEXT,
    evidenceIds: [],
    anonymous: true,
  });
}

function saveConversation({ records }: Vault, at: string): Promise<void> {
  const message = { text: SAMPLE_TEXT, at, referralIds: [], guideIds: [], isCrisis: false };
  return records.save(CONVERSATION_RECORD, {
    id: crypto.randomUUID(),
    updatedAt: at,
    draft: '',
    messages: [
      { ...message, id: crypto.randomUUID(), language: 'en', role: 'user' },
      { ...message, id: crypto.randomUUID(), language: 'en', role: 'assistant' },
    ],
  });
}

/**
 * Saves `itemCount` written entries and a tenth as many cases, interactions, reports and
 * conversations. Every entry and interaction belongs to the case that is listed first.
 */
export async function seedVault(vault: Vault, itemCount: number): Promise<void> {
  const caseId = crypto.randomUUID();
  for (let index = 0; index < itemCount / ITEMS_PER_RECORD; index += 1) {
    const at = getPastTimestamp(index);
    await saveCase(vault, index === 0 ? caseId : crypto.randomUUID(), index);
    await saveInteraction(vault, caseId, at);
    await saveReport(vault, at);
    await saveConversation(vault, at);
  }
  for (let index = 0; index < itemCount; index += 1) {
    const at = getPastTimestamp(Math.floor(index / ITEMS_PER_INCIDENT));
    vault.autoLock.recordActivity();
    await vault.evidence.save({
      content: { text: SAMPLE_TEXT },
      type: 'text',
      origin: 'written',
      fileName: 'entry.txt',
      mimeType: 'text/plain',
      title: `${index % 2 === 0 ? 'Threat' : 'Visit'} ${index}`,
      note: SAMPLE_TEXT,
      capturedAt: at,
      incidentAt: at,
      caseId,
    });
  }
}
