/** The dev entry answers this key with sample replies, for any provider. */
export const TEST_AI_KEY = 'roundwork-test-key';
