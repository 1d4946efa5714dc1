import type { RouteDefinitions } from '../navigation/route-definition';

export type SettingsParamList = {
  Settings: undefined;
  EmergencyProfile: undefined;
  QuickExitPractice: undefined;
  Disguise: undefined;
  PrivacyNotice: undefined;
  About: undefined;
  ChangePin: undefined;
  DuressPin: undefined;
  ManageRecoveryCode: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: RouteDefinitions<SettingsParamList> = {
  Settings: {
    access: 'pin',
    getComponent: () => (require('./SettingsScreen') as typeof import('./SettingsScreen')).SettingsScreen,
  },
  EmergencyProfile: {
    access: 'pin',
    getComponent: () =>
      (require('./EmergencyProfileScreen') as typeof import('./EmergencyProfileScreen'))
        .EmergencyProfileScreen,
  },
  QuickExitPractice: {
    access: 'pin',
    getComponent: () =>
      (require('./QuickExitPracticeScreen') as typeof import('./QuickExitPracticeScreen'))
        .QuickExitPracticeScreen,
  },
  Disguise: {
    access: 'pin',
    getComponent: () => (require('./DisguiseScreen') as typeof import('./DisguiseScreen')).DisguiseScreen,
  },
  PrivacyNotice: {
    access: 'public',
    getComponent: () =>
      (require('./PrivacyNoticeScreen') as typeof import('./PrivacyNoticeScreen')).PrivacyNoticeScreen,
  },
  About: {
    access: 'pin',
    getComponent: () => (require('./AboutScreen') as typeof import('./AboutScreen')).AboutScreen,
  },
  // The screens below ask for the PIN themselves, through PinConfirmation.
  ChangePin: {
    access: 'signed-in',
    getComponent: () => (require('./ChangePinScreen') as typeof import('./ChangePinScreen')).ChangePinScreen,
  },
  DuressPin: {
    access: 'signed-in',
    getComponent: () => (require('./DuressPinScreen') as typeof import('./DuressPinScreen')).DuressPinScreen,
  },
  ManageRecoveryCode: {
    access: 'signed-in',
    getComponent: () =>
      (require('./ManageRecoveryCodeScreen') as typeof import('./ManageRecoveryCodeScreen'))
        .ManageRecoveryCodeScreen,
  },
  DataExport: {
    access: 'signed-in',
    getComponent: () =>
      (require('./DataExportScreen') as typeof import('./DataExportScreen')).DataExportScreen,
  },
  DeleteAccount: {
    access: 'signed-in',
    getComponent: () =>
      (require('./DeleteAccountScreen') as typeof import('./DeleteAccountScreen')).DeleteAccountScreen,
  },
};
