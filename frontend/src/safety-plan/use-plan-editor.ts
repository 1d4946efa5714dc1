import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { createUuid } from '../crypto/bytes';
import { useAdapters } from '../runtime/hooks';
import { logError } from '../runtime/log-error';
import { useVault, useVaultState } from '../vault/hooks';
import { useLockListener } from '../vault/use-lock-listener';
import { createEmptyPlan, SAFETY_PLAN_RECORD, type SafetyPlan } from './plan';

const SAVE_DELAY_MS = 1_000;

export interface PlanEditor {
  plan: SafetyPlan;
  /** The last failure to save, or null. */
  error: unknown;
  updatePlan: (changes: Partial<SafetyPlan>) => void;
  savePlan: () => void;
  deletePlan: () => Promise<void>;
}

/** Saves a second after each change, and at once when the vault locks or the screen closes. */
export function usePlanEditor(savedPlan: SafetyPlan | undefined): PlanEditor {
  const vault = useVault();
  const { crypto } = useAdapters().vault;
  const [vaultId] = useState(useVaultState().openVaultId ?? undefined);
  const [plan, setPlan] = useState(() => savedPlan ?? createEmptyPlan(createUuid(crypto)));
  const [error, setError] = useState<unknown>(null);
  const unsavedPlanRef = useRef<SafetyPlan | null>(null);

  const savePlan = (): void => {
    const unsavedPlan = unsavedPlanRef.current;
    if (!unsavedPlan) return;
    unsavedPlanRef.current = null;
    vault.records.save(SAFETY_PLAN_RECORD, unsavedPlan, vaultId).then(
      () => setError(null),
      (saveError: unknown) => {
        logError('Saving the safety plan', saveError);
        unsavedPlanRef.current ??= unsavedPlan;
        setError(saveError);
      },
    );
  };
  const saveFromEffect = useEffectEvent(savePlan);

  useLockListener(savePlan);
  useEffect(() => () => saveFromEffect(), []);
  useEffect(() => {
    const timer = setTimeout(() => saveFromEffect(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [plan]);

  return {
    plan,
    error,
    savePlan,
    updatePlan(changes) {
      const nextPlan = { ...plan, ...changes };
      unsavedPlanRef.current = nextPlan;
      setPlan(nextPlan);
    },
    async deletePlan() {
      // A delayed save would recreate the record.
      unsavedPlanRef.current = null;
      try {
        await vault.records.delete(plan.id);
      } catch (deleteError) {
        unsavedPlanRef.current = plan;
        throw deleteError;
      }
    },
  };
}
