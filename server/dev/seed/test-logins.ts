/** Every demo user has this password. */
export const TEST_PASSWORD = 'pawflare-demo';

export const TEST_LOGINS = [
  { email: 'camila@example.com', password: TEST_PASSWORD, description: 'reporter and pet owner' },
  { email: 'mateo@example.com', password: TEST_PASSWORD, description: 'volunteer' },
  { email: 'elena@example.com', password: TEST_PASSWORD, description: 'moderator' },
] as const;
