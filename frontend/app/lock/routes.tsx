import type { RouteDefinitions } from '../navigation/route-definition';

export type LockParamList = {
  ForgotPin: undefined;
  NewVault: undefined;
  Restore: undefined;
  FinishRestore: undefined;
  RecoveryCode: undefined;
};

export const lockRoutes: RouteDefinitions<LockParamList> = {
  ForgotPin: {
    access: 'signed-in',
    getComponent: () => (require('./ForgotPinScreen') as typeof import('./ForgotPinScreen')).ForgotPinScreen,
  },
  NewVault: {
    access: 'signed-in',
    getComponent: () =>
      (require('./SwitchAccountScreens') as typeof import('./SwitchAccountScreens')).NewVaultScreen,
  },
  Restore: {
    access: 'signed-in',
    getComponent: () =>
      (require('./SwitchAccountScreens') as typeof import('./SwitchAccountScreens')).RestoreScreen,
  },
  FinishRestore: {
    access: 'pin',
    getComponent: () =>
      (require('./FinishRestoreScreen') as typeof import('./FinishRestoreScreen')).FinishRestoreScreen,
  },
  RecoveryCode: {
    access: 'pin',
    getComponent: () =>
      (require('./RecoveryCodeScreen') as typeof import('./RecoveryCodeScreen')).RecoveryCodeScreen,
  },
};
