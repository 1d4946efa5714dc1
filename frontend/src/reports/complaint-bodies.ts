import type { OfficialType } from '../api/generated';

interface ComplaintBodyDetails {
  name: string;
  /** Given only where two independent sources agree on it. */
  phone?: string;
  email?: string;
}

const BODIES = {
  saps: {
    name: 'SAPS National Complaints Centre',
    phone: '0800 333 177',
    email: 'complaintsnodalpoint@saps.gov.za',
  },
  ipid: { name: 'Independent Police Investigative Directorate (IPID)' },
  npa: { name: 'National Prosecuting Authority (NPA)', phone: '0800 21 25 80' },
  magistrates: { name: 'Magistrates Commission' },
  courtManager: { name: 'Court Manager' },
  healthOmbud: { name: 'Health Ombud', phone: '080 911 6472', email: 'complaints@ohsc.org.za' },
  hpcsa: { name: 'Health Professions Council (HPCSA)', email: 'legalmed@hpcsa.co.za' },
  sanc: { name: 'South African Nursing Council (SANC)' },
  sacssp: { name: 'Council for Social Service Professions (SACSSP)' },
  publicProtector: { name: 'Public Protector', phone: '0800 11 20 40' },
  sahrc: { name: 'Human Rights Commission (SAHRC)', email: 'complaints@sahrc.org.za' },
  genderCommission: { name: 'Commission for Gender Equality' },
} satisfies Record<string, ComplaintBodyDetails>;

type ComplaintBodyId = keyof typeof BODIES;

export type ComplaintBody = ComplaintBodyDetails & { id: ComplaintBodyId };

const BODY_IDS: Record<OfficialType, ComplaintBodyId[]> = {
  police: ['saps', 'ipid'],
  court: ['npa', 'magistrates', 'courtManager'],
  health: ['healthOmbud', 'hpcsa', 'sanc'],
  social_services: ['sacssp', 'publicProtector'],
  other: ['publicProtector', 'sahrc', 'genderCommission'],
};

export function getComplaintBodies(officialType: OfficialType): ComplaintBody[] {
  return BODY_IDS[officialType].map((id) => ({ id, ...BODIES[id] }));
}
