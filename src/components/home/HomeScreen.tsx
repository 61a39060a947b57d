import { useNavigation } from "@react-navigation/native";
import { describeUnsentSessions, useUnsentSessionCount } from "@sayline/core/live";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Screen, TAB_SCREEN_EDGES } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";

import { ActionTile } from "./ActionTile";
import { LiveCaptionsTile } from "./LiveCaptionsTile";
import { RecentTranscripts } from "./RecentTranscripts";

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const unsentSessionCount = useUnsentSessionCount();
  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <ScrollContent>
        <AppText variant="screenTitle" role="heading">
          Sayline
        </AppText>
        <LiveCaptionsTile onPress={() => navigation.navigate("LiveCaptions")} />
        <View style={styles.tiles}>
          <ActionTile
            section="conversation"
            kicker="Type to speak"
            title="Conversation"
            onPress={() => navigation.navigate("Conversation")}
          />
          <ActionTile
            section="file"
            kicker="Audio or video"
            title="Upload file"
            onPress={() => navigation.navigate("Upload")}
          />
        </View>
        {unsentSessionCount > 0 && (
          <Banner
            tone="info"
            icon="mobile-alt"
            message={describeUnsentSessions(unsentSessionCount)}
          />
        )}
        <RecentTranscripts />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 14 },
});
