import { defineCallable } from '../services/callables.js';
import { recordDeletionRequest } from '../services/deletion/deletionRequest.js';
import { loadLinkedResident } from '../services/residentAccess.js';

export const requestDataDeletion = defineCallable(async (request) => {
  await recordDeletionRequest(await loadLinkedResident(request.auth));
});
