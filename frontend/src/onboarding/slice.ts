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
