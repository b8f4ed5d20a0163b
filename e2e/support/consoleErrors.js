const IGNORED_MESSAGE_PATTERNS = [
  // Chromium logs these for a failed request or a 4xx response, which the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Only the web build of @gorhom/bottom-sheet logs this, for a sheet with a scroll view.
  /^could not find scrollable ref!$/,
];

/** Calls `onError` with the text of each console error, console warning and uncaught exception. */
export function watchConsoleErrors(context, onError) {
  context.on('weberror', (webError) => onError(`uncaught exception: ${webError.error().stack}`));
  context.on('console', (message) => {
    const isIgnored = IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isIgnored) {
      onError(`console ${message.type()}: ${message.text()}`);
    }
  });
}
