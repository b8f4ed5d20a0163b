const IGNORED_MESSAGE_PATTERNS = [
  // Chromium itself logs these for a failed request or a 4xx response, which the app handles.
  /^(Failed to load resource|WebSocket connection to .* failed)/,
  // The web build of @gorhom/bottom-sheet logs this when a scrollable sheet unmounts.
  /^could not find scrollable ref!$/,
];

/** Calls `onProblem` with the text of each console error, console warning and uncaught exception. */
export function watchConsoleProblems(context, onProblem) {
  context.on('weberror', (webError) => onProblem(`uncaught exception: ${webError.error().stack}`));
  context.on('console', (message) => {
    const isIgnored = IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isIgnored) {
      onProblem(`console ${message.type()}: ${message.text()}`);
    }
  });
}
