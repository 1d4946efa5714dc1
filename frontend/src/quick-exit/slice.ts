import { createSlice } from '@reduxjs/toolkit';

export const quickExitSlice = createSlice({
  name: 'quickExit',
  initialState: { isCalculatorShown: false },
  reducers: {
    calculatorShown(state) {
      state.isCalculatorShown = true;
    },
    calculatorDismissed(state) {
      state.isCalculatorShown = false;
    },
  },
});

export const { calculatorShown, calculatorDismissed } = quickExitSlice.actions;
