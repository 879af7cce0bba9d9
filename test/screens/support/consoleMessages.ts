/** The errors and warnings that the current test has logged. Any that remain at its end fail it. */
export const consoleMessages = [];

/** Asserts that one message was logged and that it contains `text`, and then removes it. */
export function consumeConsoleMessage(text) {
  expect(consoleMessages.splice(0)).toEqual([expect.stringContaining(text)]);
}
