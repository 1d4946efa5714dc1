import { createSlice } from '@reduxjs/toolkit';

export const findHelpSlice = createSlice({ name: 'findHelp', initialState: {}, reducers: {} });
