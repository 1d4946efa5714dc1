import { createSlice } from '@reduxjs/toolkit';

export const reportsSlice = createSlice({ name: 'reports', initialState: {}, reducers: {} });
