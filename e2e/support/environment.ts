/** E2E_PORT lets several checkouts run their tests at once. */
export const previewPort = Number(process.env.E2E_PORT ?? 4173);
export const serverPort = previewPort + 1;

export const databaseName = `dayward_e2e_${previewPort}`;
export const databaseUrl = new URL(
  `/${databaseName}`,
  process.env.DATABASE_URL ?? 'postgres://localhost:5432',
).href;

/** The server's clock starts here and runs at real speed: a Tuesday morning in the clinics' time zone. */
export const START_TIME = '2027-01-12T10:42:00-05:00';

export const VIEWPORTS = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};
