export { ConversationProvider } from "./ConversationProvider";
export type * from "./devices";
export { canSpeak, countCharacters, MAX_REPLY_LENGTH } from "./replyText";
export type * from "./state";
export { useConversation } from "./useConversation";
export { useServerVoices, useVoicePicker } from "./useVoices";
