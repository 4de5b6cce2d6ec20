/** Waits for the promises that the code under test starts without returning them. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
