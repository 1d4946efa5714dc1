export const EMERGENCY_NUMBER = '112';
export const POLICE_NUMBER = '10111';
