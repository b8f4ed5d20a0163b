import { ApiError } from './apiError';
import { assertRouteExists } from './contract';

const EVERY_ROUTE = '*';

/**
 * Each control takes a route as openapi.json names it, such as 'POST /tours/{tour_id}/close', or '*'.
 * A fault applies to `times` requests, or until the function that the control returns is called.
 */
export function createFaults() {
  const faults = [];

  function addFault(route, effect, { times = Infinity } = {}) {
    if (route !== EVERY_ROUTE) assertRouteExists(route);
    const fault = { route, effect, remainingCount: times };
    faults.push(fault);
    return () => {
      fault.remainingCount = 0;
    };
  }

  /** Returns the effect of the oldest fault that applies to `route`. */
  function takeFaultEffect(route) {
    const fault = faults.find(
      (candidate) => candidate.remainingCount > 0 && [route, EVERY_ROUTE].includes(candidate.route),
    );
    if (!fault) return {};
    fault.remainingCount -= 1;
    return fault.effect;
  }

  return {
    takeFaultEffect,
    faultControls: {
      dropRequests: (route, options) => addFault(route, { isRequestDropped: true }, options),
      dropResponses: (route, options) =>
        addFault(route, { isResponseDropped: true, onDrop: options?.onDrop }, options),
      delayResponses: (route, delayMs, options) => addFault(route, { delayMs }, options),
      refuseRequests: (route, code, { field, headers, delayMs, ...options } = {}) =>
        addFault(route, { refusal: new ApiError(code, field), headers, delayMs }, options),
      /** `buildBody({ params, query, body })` replaces the route's handler, by default for one request. */
      stubResponse: (route, buildBody, options) => addFault(route, { buildBody }, { times: 1, ...options }),
      /** `proxyResponse` is the `{ status, data }` of a proxy or captive portal, so it is not validated. */
      interceptRequests: (route, proxyResponse, options) => addFault(route, { proxyResponse }, options),
    },
  };
}
