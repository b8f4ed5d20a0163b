import { ApiError } from './apiError';
import { assertValidRequest, assertValidResponse } from './contract';
import { authRoutes } from './routes/auth';
import { guestRoutes } from './routes/guests';
import { manifestRoutes } from './routes/manifests';
import { passkeyRoutes } from './routes/passkeys';
import { staffRoutes } from './routes/staff';
import { syncRoutes } from './routes/sync';
import { tourRoutes } from './routes/tours';
import { authenticateToken } from './sessions';

const HANDLER_BY_ROUTE = {
  ...authRoutes,
  ...guestRoutes,
  ...manifestRoutes,
  ...passkeyRoutes,
  ...staffRoutes,
  ...syncRoutes,
  ...tourRoutes,
};

export function callRouteHandler(database, request) {
  assertValidRequest(request);
  return HANDLER_BY_ROUTE[request.operation.route](database, request);
}

function buildResponse(database, request) {
  const { operation, token } = request;
  try {
    const session = operation.security ? authenticateToken(database, token) : null;
    return { status: operation.successStatus, data: callRouteHandler(database, { ...request, session }) };
  } catch (error) {
    if (error instanceof ApiError) return error.response;
    throw error;
  }
}

/** Returns `{ status, data }` with `data` as JSON text. The ApiError `refusal` replaces the route's handler. */
export function respondToRequest(database, request, refusal) {
  const response = refusal?.response ?? buildResponse(database, request);
  assertValidResponse(request.operation, response);
  return { status: response.status, data: JSON.stringify(response.data) ?? '' };
}
