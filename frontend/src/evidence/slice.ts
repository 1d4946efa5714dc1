import { createSlice } from '@reduxjs/toolkit';

export const evidenceSlice = createSlice({ name: 'evidence', initialState: {}, reducers: {} });
