/** Ledger entries whose reports and notes have since been deleted. */
export interface DemoActivity {
  reports?: number;
  notes?: number;
  helps?: number;
  emergencyHelps?: number;
}

export interface DemoUser {
  name: [firstName: string, lastName: string];
  role?: 'moderator';
  thisMonth: DemoActivity;
  earlier?: DemoActivity;
}

/** The key is the local part of the e-mail address, at example.com. */
export const DEMO_USERS = {
  camila: {
    name: ['Camila', 'Silva'],
    thisMonth: { reports: 6, helps: 5, emergencyHelps: 2 },
  },
  mateo: {
    name: ['Mateo', 'Rodríguez'],
    thisMonth: { reports: 4, notes: 17, helps: 10, emergencyHelps: 3 },
    earlier: { reports: 9, notes: 31, helps: 17, emergencyHelps: 1 },
  },
  elena: {
    name: ['Elena', 'Cabrera'],
    role: 'moderator',
    thisMonth: { reports: 1, notes: 9, helps: 2 },
    earlier: { reports: 5, notes: 14, helps: 9 },
  },
  lucia: {
    name: ['Lucía', 'Fernández'],
    thisMonth: { reports: 5, notes: 13, helps: 12, emergencyHelps: 6 },
    earlier: { reports: 3, notes: 8, helps: 6, emergencyHelps: 2 },
  },
  andres: {
    name: ['Andrés', 'Pereira'],
    thisMonth: { reports: 4, notes: 9, helps: 10, emergencyHelps: 1 },
    earlier: { reports: 2, helps: 3 },
  },
  sofia: {
    name: ['Sofía', 'González'],
    thisMonth: { reports: 1, notes: 4, helps: 10 },
    earlier: { reports: 7, notes: 12, helps: 8, emergencyHelps: 2 },
  },
  diego: {
    name: ['Diego', 'Martínez'],
    thisMonth: { reports: 5, notes: 7, helps: 5 },
  },
  valentina: {
    name: ['Valentina', 'Olivera'],
    thisMonth: { reports: 2, notes: 1, helps: 4 },
    earlier: { reports: 4, notes: 6, helps: 2 },
  },
  bruno: { name: ['Bruno', 'Techera'], thisMonth: { reports: 3, notes: 4, helps: 2 } },
  florencia: {
    name: ['Florencia', 'Núñez'],
    thisMonth: { reports: 1, notes: 3, helps: 1 },
    earlier: { reports: 2, notes: 5, helps: 7, emergencyHelps: 5 },
  },
  joaquin: { name: ['Joaquín', 'Álvarez'], thisMonth: { notes: 2, helps: 1 } },
  renata: { name: ['Renata', 'Da Silva'], thisMonth: { notes: 6 } },
} satisfies Record<string, DemoUser>;

export type DemoUserKey = keyof typeof DEMO_USERS;
