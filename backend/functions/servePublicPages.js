import { FUNCTIONS_REGION } from '@dwira/domain';
import { onRequest } from 'firebase-functions/v2/https';
import { handlePublicRequest } from '../services/publicPages/router.js';

export const servePublicPages = onRequest({ region: FUNCTIONS_REGION }, handlePublicRequest);
