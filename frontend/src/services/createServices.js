import { createAccountService } from './backend/account';
import { createAuthService } from './backend/auth';
import { createBackendClient } from './backend/backendClient';
import { createDeviceTokenService } from './backend/deviceTokens';
import { createExpenseService } from './backend/expenses';
import { createIncidentService } from './backend/incidents';
import { createLedgerService } from './backend/ledger';
import { createNotificationService } from './backend/notifications';
import { createProfileService } from './backend/profile';

/** Returns the `services` prop of App: the device services and one service per backend resource. */
export function createServices({ deviceServices, firebaseClients, config }) {
  const backend = createBackendClient(firebaseClients, config.functionsBaseUrl);
  return {
    ...deviceServices,
    config,
    account: createAccountService(backend),
    auth: createAuthService(backend),
    deviceTokens: createDeviceTokenService(backend),
    expenses: createExpenseService(backend),
    incidents: createIncidentService(backend),
    ledger: createLedgerService(backend),
    notifications: createNotificationService(backend),
    profile: createProfileService(backend),
  };
}
