/** Returns the environment variable `name`, or throws an error that names it. */
export function requireSetting(name) {
  // eslint-disable-next-line expo/no-dynamic-env-var -- Metro does not bundle the server.
  const value = process.env[name];
  if (!value) throw new Error(`environment variable ${name} must be set; see .env.example`);
  return value;
}
