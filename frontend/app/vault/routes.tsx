import type { RouteDefinitions } from '../navigation/route-definition';

export type VaultParamList = {
  Vault: undefined;
  AddEvidence: { caseId?: string } | undefined;
  EvidenceDetail: { evidenceId: string };
};

export const vaultRoutes: RouteDefinitions<VaultParamList> = {
  Vault: {
    access: 'pin',
    getComponent: () => (require('./VaultScreen') as typeof import('./VaultScreen')).VaultScreen,
  },
  AddEvidence: {
    access: 'signed-in',
    getComponent: () =>
      (require('./AddEvidenceScreen') as typeof import('./AddEvidenceScreen')).AddEvidenceScreen,
  },
  EvidenceDetail: {
    access: 'pin',
    getComponent: () =>
      (require('./EvidenceDetailScreen') as typeof import('./EvidenceDetailScreen')).EvidenceDetailScreen,
  },
};
