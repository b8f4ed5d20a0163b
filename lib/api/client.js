import { createAuthApi } from './auth';
import { createExportsApi } from './exports';
import { createGuestsApi } from './guests';
import { createHttpClient } from './httpClient';
import { createManifestsApi } from './manifests';
import { createStaffApi } from './staff';
import { createSyncApi } from './sync';
import { createToursApi } from './tours';

/** Creates the API client of one session or, without `token`, the client for signing in. */
export function createApiClient(options) {
  const { sendRequest, abortRequests } = createHttpClient(options);
  return {
    auth: createAuthApi(sendRequest),
    exports: createExportsApi(sendRequest),
    guests: createGuestsApi(sendRequest),
    manifests: createManifestsApi(sendRequest),
    staff: createStaffApi(sendRequest),
    sync: createSyncApi(sendRequest),
    tours: createToursApi(sendRequest),
    abortRequests,
  };
}
