import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const ONBOARDING_STEPS = [
  'language',
  'notice',
  'phone',
  'vault',
  'name',
  'contacts',
  'location',
  'microphone',
  'quick-exit',
  'disguise',
  'complete',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** Up to the vault step, the session may be that of a new account while the store holds an earlier one. */
export function isAccountLinked(step: OnboardingStep): boolean {
  return ONBOARDING_STEPS.indexOf(step) > ONBOARDING_STEPS.indexOf('vault');
}

export interface CodeRequest {
  phone: string;
  requestedAtMs: number;
}

interface OnboardingState {
  step: OnboardingStep;
  codeRequest: CodeRequest | null;
}

const initialState: OnboardingState = { step: 'language', codeRequest: null };

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    stepChanged(state, action: PayloadAction<OnboardingStep>) {
      state.step = action.payload;
      state.codeRequest = null;
    },
    codeRequestChanged(state, action: PayloadAction<CodeRequest | null>) {
      state.codeRequest = action.payload;
    },
  },
});

export const { stepChanged, codeRequestChanged } = onboardingSlice.actions;
