import { createSlice } from '@reduxjs/toolkit';

export const checkInSlice = createSlice({ name: 'checkIn', initialState: {}, reducers: {} });
