import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { CheckNowButton } from "../../components/connected/CheckNowButton";
import { IconButton } from "../../components/IconButton";
import { LoadingState } from "../../components/LoadingState";
import { MessageState } from "../../components/MessageState";
import { Screen } from "../../components/Screen";
import { SPACING } from "../../constants/theme";
import { useRunPrerequisites } from "../../hooks/useRunPrerequisites";
import { useEntitlement, useRefreshEntitlement } from "../../hooks/useSubscription";
import { PaywallOffer } from "./PaywallOffer";
import { PendingPurchaseActions } from "./PendingPurchaseActions";
import { STATUS_TEXTS } from "./subscriptionTexts";

/** A subscriber whose cache has lapsed is asked to go online, and is not offered a second plan. */
const PaywallContent = ({ status, isChecking }) => {
  if (status === "none" || status === "expired")
    return <PaywallOffer isExpired={status === "expired"} />;
  if (status === "active") return <MessageState {...STATUS_TEXTS.active} />;
  if (status === "pending") {
    return (
      <MessageState {...STATUS_TEXTS.pending}>
        <PendingPurchaseActions />
      </MessageState>
    );
  }
  if (isChecking) return <LoadingState label="Checking your subscription…" />;
  return (
    <MessageState {...STATUS_TEXTS[status]}>
      <CheckNowButton />
    </MessageState>
  );
};

export const PaywallScreen = ({ navigation }) => {
  const { status } = useEntitlement();
  const { mutate: refreshEntitlement, isSuccess: hasChecked } = useRefreshEntitlement();
  const { completePrerequisite } = useRunPrerequisites();
  const isFocused = useIsFocused();
  const handleEntitled = useEffectEvent(() => completePrerequisite());

  useEffect(() => {
    refreshEntitlement();
  }, [refreshEntitlement]);

  // Covers a purchase, a restore, a recheck and the approval of a pending purchase.
  useEffect(() => {
    if (status === "active" && isFocused) handleEntitled();
  }, [isFocused, status]);

  return (
    <Screen>
      <View style={styles.close}>
        <IconButton icon="close" label="Close" color="secondaryText" onPress={navigation.goBack} />
      </View>
      <PaywallContent status={status} isChecking={!hasChecked} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  close: { alignSelf: "flex-end", marginRight: -SPACING.sm, marginBottom: -SPACING.md },
});
