import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const ONBOARDING_STEPS = [
  'language',
  'notice',
  'phone',
  'code',
  'name',
  'pin',
  'recovery-code',
  'contacts',
  'location',
  'microphone',
  'quick-exit',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

interface CodeRequest {
  phone: string;
  requestedAtMs: number;
}

interface OnboardingState {
  step: OnboardingStep | 'complete';
  codeRequest: CodeRequest | null;
}

const initialState: OnboardingState = { step: 'language', codeRequest: null };

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    stepChanged(state, action: PayloadAction<OnboardingState['step']>) {
      state.step = action.payload;
    },
    codeRequested(state, action: PayloadAction<CodeRequest>) {
      state.codeRequest = action.payload;
      state.step = 'code';
    },
  },
});

export const { stepChanged, codeRequested } = onboardingSlice.actions;
