import { format } from 'node:util';

import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Throwing from the console would reach the app's own error handling, so messages are collected.
// A test that expects one replaces the method with `jest.spyOn(...).mockImplementationOnce`.
const consoleMessages: string[] = [];

console.error = console.warn = (...parameters) => void consoleMessages.push(format(...parameters));

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
