const v = require('valibot');

const DEFAULT_APPLICATION_ID = 'ma.dwira.app';

const HttpsUrlSchema = v.pipe(
  v.string(),
  v.url('must be a URL'),
  v.startsWith('https://', 'must start with https://'),
  v.transform((url) => url.replace(/\/+$/, '')),
);

const EnvironmentSchema = v.object(
  {
    FIREBASE_API_KEY: v.string(),
    FIREBASE_AUTH_DOMAIN: v.string(),
    FIREBASE_PROJECT_ID: v.string(),
    FIREBASE_APP_ID: v.string(),
    // iOS and Android read the app-link files from the root of the host, on port 443.
    PUBLIC_BASE_URL: v.pipe(
      HttpsUrlSchema,
      v.regex(/^https:\/\/[\w.-]+$/, 'must be a host without a port, path or query'),
    ),
    FUNCTIONS_BASE_URL: v.optional(HttpsUrlSchema),
    APPLICATION_ID: v.optional(v.string(), DEFAULT_APPLICATION_ID),
    BUILD_NUMBER: v.optional(
      v.pipe(v.string(), v.regex(/^[1-9]\d*$/, 'must be a positive integer'), v.transform(Number)),
      '1',
    ),
    GOOGLE_SERVICES_FILE: v.optional(v.string()),
  },
  'is required',
);

/** Returns the production settings in `environment`, or throws an error that names each invalid variable. */
function readBuildSettings(environment) {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  const { success, issues, output } = v.safeParse(
    EnvironmentSchema,
    Object.fromEntries(nonEmptyEntries),
    { abortPipeEarly: true },
  );
  if (!success) {
    const messages = issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new Error(`Invalid build settings: ${messages.join('; ')}. See frontend/.env.example.`);
  }
  return {
    applicationId: output.APPLICATION_ID,
    buildNumber: output.BUILD_NUMBER,
    googleServicesFile: output.GOOGLE_SERVICES_FILE,
    firebase: {
      apiKey: output.FIREBASE_API_KEY,
      authDomain: output.FIREBASE_AUTH_DOMAIN,
      projectId: output.FIREBASE_PROJECT_ID,
      appId: output.FIREBASE_APP_ID,
    },
    functionsBaseUrl:
      output.FUNCTIONS_BASE_URL ??
      `https://europe-west1-${output.FIREBASE_PROJECT_ID}.cloudfunctions.net`,
    publicBaseUrl: output.PUBLIC_BASE_URL,
  };
}

module.exports = { DEFAULT_APPLICATION_ID, readBuildSettings };
