/** Waits for the promises that an adapter starts without returning them. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
