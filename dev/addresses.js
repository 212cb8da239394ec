export const PROJECT_ID = 'demo-dwira';
export const LOOPBACK_HOST = '127.0.0.1';

/** The first four ports repeat firebase.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  smtp: 2525,
  mailInbox: 2580,
  pushGateway: 8088,
  attachments: 8090,
  metro: 8081,
};

export function getFunctionsBaseUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/europe-west1`;
}
