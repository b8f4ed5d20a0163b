// Chromium itself logs these for a failed request or a 4xx response, which the app handles.
const NETWORK_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

/** Calls `onProblem` with the text of each console error, console warning and uncaught exception. */
export function watchConsoleProblems(context, onProblem) {
  context.on('weberror', (webError) => onProblem(`uncaught exception: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_FAILURE_PATTERN.test(message.text())) {
      onProblem(`console ${message.type()}: ${message.text()}`);
    }
  });
}
