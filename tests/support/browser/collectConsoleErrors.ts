import type { Page } from '@playwright/test';

/** Returns an array that receives each console error and uncaught exception of `page`. */
export function collectConsoleErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return errors;
}
