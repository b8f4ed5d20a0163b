import { ApiError } from './apiError';
import { assertValidRequest, assertValidResponse } from './contract';
import { findRow } from './database';
import { accountRoutes } from './routes/accounts';
import { manifestRoutes } from './routes/manifests';
import { syncRoutes } from './routes/sync';
import { tourRoutes } from './routes/tours';

const HANDLER_BY_ROUTE = { ...accountRoutes, ...manifestRoutes, ...syncRoutes, ...tourRoutes };

export function callRouteHandler(database, request) {
  const { route } = request.operation;
  if (!HANDLER_BY_ROUTE[route]) throw new Error(`${route} has no handler; call stubResponse for it`);
  return HANDLER_BY_ROUTE[route](database, request);
}

function buildResponse(database, request, { refusal, buildBody }) {
  const { operation, token } = request;
  const session = findRow(database.sessions, token);
  if (refusal) return refusal.response;
  if (operation.security && !session) return new ApiError('session_expired').response;

  assertValidRequest(request);
  try {
    const data = buildBody ? buildBody(request) : callRouteHandler(database, { ...request, session });
    return { status: operation.successStatus, data };
  } catch (error) {
    if (error instanceof ApiError) return error.response;
    throw error;
  }
}

/** Returns `{ status, data }` with `data` as JSON text, or as the bytes of a file. */
export function respondToRequest(database, request, faultEffect) {
  const response = buildResponse(database, request, faultEffect);
  assertValidResponse(request.operation, response);
  if (response.data instanceof Uint8Array) return response;
  return { status: response.status, data: JSON.stringify(response.data) ?? '' };
}
