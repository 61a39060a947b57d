export { createTestAccount, TEST_PREFERENCES, TestAccountProvider } from "./account";
export {
  createErrorResponse,
  createFakeFetch,
  createFakeNetwork,
  createMemoryStore,
  createTestPlatform,
} from "./platform";
export { createTestSegments, createTestTranscript } from "./transcripts";
