import { afterEach, expect, test, vi } from 'vitest';
import { getPhotoUrl } from '../../services/photos/photoDocuments.js';

afterEach(() => vi.unstubAllEnvs());

test('without FUNCTIONS_BASE_URL the URL is on the HTTPS host of the project', () => {
  vi.stubEnv('FUNCTIONS_BASE_URL', undefined);
  vi.stubEnv('GCLOUD_PROJECT', 'demo-project');

  expect(getPhotoUrl('photo')).toBe(
    'https://europe-west1-demo-project.cloudfunctions.net/getIncidentPhoto/photo',
  );
});
