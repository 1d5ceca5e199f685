import loginFile from '../server/dev/fakes/logins.json';

/** The test logins, which the development server's fake groupware accepts. */
export const logins = loginFile;

/** What the preview reports in place of the platform's device ID. */
export const PREVIEW_UNIQUE_ID = 'preview';
