export const TEST_LOGIN_PASSWORD = 'dwira-dev-2027';

/** The seeded accounts. Each key is the id of the resident document. */
export const TEST_LOGINS = {
  salma: { email: 'salma@example.com', description: 'in arrears, 1,700.00 MAD (French)' },
  youssef: { email: 'youssef@example.com', description: 'paid up (English)' },
  ingrid: { email: 'ingrid@example.com', description: 'in credit (Dutch)' },
  mehdi: { email: 'mehdi@example.com', description: 'new, no charges (French)' },
  khadija: { email: 'khadija@example.com', description: 'in arrears (Arabic)' },
};

/** The seeded resident who has no password yet. */
export const TEST_INVITATION = {
  residentId: 'nadia',
  email: 'nadia@example.com',
  token: 'dwira-dev-invitation-nadia-2027',
};
