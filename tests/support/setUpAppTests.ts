import { format } from 'node:util';

import { setUpTests } from 'react-native-reanimated';

setUpTests();

/** React Native's list renders on its own real 50 ms timer, which can fire between two `act` calls. */
const LIST_TIMER_WARNING = 'An update to VirtualizedList inside a test was not wrapped in act';

// Throwing from the console would reach the app's own error handling, so messages are collected.
// A test that expects one replaces the method with `jest.spyOn(...).mockImplementationOnce`.
const consoleMessages: string[] = [];

console.error = console.warn = (...parameters) => void consoleMessages.push(format(...parameters));

afterEach(() => {
  const messages = consoleMessages.splice(0).filter((text) => !text.startsWith(LIST_TIMER_WARNING));
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
