import { useNavigation } from "@react-navigation/native";
import { UNSENT_DATA_WARNING, useAccount, useSignOut } from "@sayline/core/account";
import { describeError } from "@sayline/core/api";
import { type ReactElement, useState } from "react";
import { ActivityIndicator } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";

import { DeleteAccountSheet } from "./DeleteAccountSheet";

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const { email } = useAccount();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Section title="Account">
      <Card>
        <Row title="About Sayline" value="" onPress={() => navigation.navigate("About")} />
        <Row
          title="Sign out"
          description={email}
          disabled={signOut.isPending}
          accessory={signOut.isPending && <ActivityIndicator aria-hidden />}
          onPress={() => signOut.mutate({ discardUnsentData: false })}
        />
        <Row title="Delete all my data" isDestructive onPress={() => setIsDeleting(true)} />
      </Card>
      {signOut.error && <Banner tone="danger" message={describeError(signOut.error)} />}
      <ConfirmSheet
        isVisible={signOut.data === "hasUnsentData"}
        isDestructive
        title="Sign out and lose unsent work?"
        message={UNSENT_DATA_WARNING}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={() => signOut.mutate({ discardUnsentData: true })}
        onClose={signOut.reset}
      />
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Section>
  );
}
