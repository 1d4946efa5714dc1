import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const quickExitSlice = createSlice({
  name: 'quickExit',
  initialState: { isCalculatorShown: false, isDisguised: false },
  reducers: {
    calculatorShown(state) {
      state.isCalculatorShown = true;
    },
    calculatorDismissed(state) {
      state.isCalculatorShown = false;
    },
    disguiseChanged(state, action: PayloadAction<boolean>) {
      state.isDisguised = action.payload;
    },
  },
});

export const { calculatorShown, calculatorDismissed, disguiseChanged } = quickExitSlice.actions;
