import { useConversation } from "@sayline/core/conversation";
import { spacing } from "@sayline/core/design";
import { useLiveState } from "@sayline/core/live";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { CaptionList } from "@/components/captions/CaptionList";
import { FullScreenText } from "@/components/captions/FullScreenText";
import { IdleMessage, type Tip } from "@/components/captions/IdleMessage";
import { useIsLandscape } from "@/components/captions/layout";
import { MicrophoneDenied } from "@/components/captions/MicrophoneDenied";
import { SessionAlerts } from "@/components/captions/SessionAlerts";
import { SessionFrame } from "@/components/captions/SessionFrame";
import { SessionHeader } from "@/components/captions/SessionHeader";
import { SessionLayout } from "@/components/captions/SessionLayout";
import { SessionPanel } from "@/components/captions/SessionPanel";
import { useMicrophonePermission } from "@/components/captions/useMicrophonePermission";
import { CaptionStyleSheet } from "@/components/settings/CaptionStyleSheet";
import { usePalette } from "@/hooks/usePalette";

import { ConversationToolbar } from "./ConversationToolbar";
import { PartnerView } from "./PartnerView";
import { QuickPhrases } from "./QuickPhrases";
import { QuickPhrasesSheet } from "./QuickPhrasesSheet";
import { ReplyComposer } from "./ReplyComposer";
import { ReplyStatus } from "./ReplyStatus";
import { VoiceSheet } from "./VoiceSheet";

/** Below these heights, which an open keyboard leaves, the secondary controls make way. */
const COMPACT_HEIGHT = { portrait: 540, landscape: 260 };

const TIPS: Tip[] = [
  { icon: "keyboard", text: "Type a reply and Sayline says it aloud." },
  {
    icon: "volume-up",
    text: "Sayline can't tell if they hear it. Turn the volume up, and check that sound isn't going to headphones or hearing aids.",
  },
  { icon: "sync-alt", text: "Across a table, Flip turns the top half to face the other person." },
];

export function ConversationScreen(): ReactElement {
  const { canvas } = usePalette();
  const permission = useMicrophonePermission();
  const conversation = useConversation();
  const { reply, largeText, dismissLargeText } = conversation;
  const phase = useLiveState((state) => state.phase);
  const isIdle = phase === "idle";
  const isDenied = permission === "denied";
  const [isFlipped, setIsFlipped] = useState(false);
  const [sheet, setSheet] = useState<"style" | "voice" | "phrases" | null>(null);
  const closeSheet = (): void => setSheet(null);

  const [height, setHeight] = useState(Infinity);
  const isCompact = height < COMPACT_HEIGHT[useIsLandscape() ? "landscape" : "portrait"];

  const hasToolbar = isIdle ? !isDenied : !isCompact;

  const stopReply = useEffectEvent(conversation.stopReply);
  useEffect(() => {
    if (phase === "naming") stopReply();
  }, [phase]);

  const idleContent = isDenied ? (
    <MicrophoneDenied section="conversation" />
  ) : (
    <IdleMessage section="conversation" detail="Press Start to read what they say." tips={TIPS} />
  );

  const overlay = largeText && {
    element: (
      <FullScreenText {...largeText} isInitiallyRotated={isFlipped} onClose={dismissLargeText} />
    ),
    close: dismissLargeText,
  };

  const controls = (
    <SessionPanel backgroundColor={canvas} isMicrophoneDenied={isDenied && isIdle}>
      {reply && (
        <ReplyStatus
          reply={reply}
          onStop={conversation.stopReply}
          onRepeat={conversation.repeatReply}
        />
      )}
      {!isCompact && (
        <QuickPhrases onSpeak={conversation.speak} onEdit={() => setSheet("phrases")} />
      )}
      <ReplyComposer
        isCompact={isCompact}
        latestReplyText={reply?.text}
        onSpeak={conversation.speak}
        onShowLarge={conversation.showLargeText}
        onOpenVoice={() => setSheet("voice")}
      />
    </SessionPanel>
  );

  const sheets = (
    <>
      <CaptionStyleSheet isVisible={sheet === "style"} onClose={closeSheet} />
      <VoiceSheet isVisible={sheet === "voice"} onClose={closeSheet} />
      <QuickPhrasesSheet isVisible={sheet === "phrases"} onClose={closeSheet} />
    </>
  );

  return (
    <SessionFrame permission={permission} overlay={overlay} sheets={sheets}>
      {(rowActions) => (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SessionLayout
            controls={controls}
            onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          >
            <SessionHeader
              title="Conversation"
              isDenied={isDenied}
              onOpenStyle={() => setSheet("style")}
            />
            <SessionAlerts isCompact={isCompact || isFlipped} isMicrophoneDenied={isDenied} />
            {isFlipped && !isIdle && <PartnerView replyText={reply?.text} isCompact={isCompact} />}
            <View style={styles.captions}>
              {isIdle ? idleContent : <CaptionList actions={rowActions} />}
            </View>
            {hasToolbar && (
              <ConversationToolbar
                canStart={permission === "granted"}
                isFlipped={isFlipped}
                onFlip={() => setIsFlipped(!isFlipped)}
                onOpenStyle={() => setSheet("style")}
              />
            )}
          </SessionLayout>
        </KeyboardAvoidingView>
      )}
    </SessionFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  captions: { flex: 1, marginBottom: spacing.sm },
});
