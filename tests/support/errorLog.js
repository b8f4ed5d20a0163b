/** Permits log entries of the level error in the current test, and returns the mock that receives them. */
export function spyOnErrorLog() {
  return jest.spyOn(console, 'error').mockImplementation();
}
