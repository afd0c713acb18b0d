import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ConfirmModal } from "../../components/ConfirmModal";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { Spinner } from "../../components/Spinner";
import { SPACING } from "../../constants/theme";
import { useToast } from "../../contexts/ToastContext";
import { useDeleteAccount, useEnsureCode, useSignOut } from "../../hooks/useAccount";
import { describeAccountError } from "./accountErrorTexts";

const ActionRow = ({ icon, color, title, isBusy = false, ...props }) => (
  <ListRow
    aria-label={title}
    aria-busy={isBusy}
    title={title}
    leading={
      <IconTile icon={icon} color={color}>
        {isBusy ? <Spinner color={color} /> : null}
      </IconTile>
    }
    hasChevron
    {...props}
  />
);

export const SignedInView = ({ email, onCodeSent, onBack }) => {
  const [openModal, setOpenModal] = useState(null);
  const showToast = useToast();
  const signOut = useSignOut();
  const codeRequest = useEnsureCode();
  const deletion = useDeleteAccount();
  const isBusy = codeRequest.isPending || deletion.isPending;

  const handleCloseModal = () => setOpenModal(null);

  const handleSetPassword = () =>
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent({ email, isPasswordRequired: true }),
      onError: (error) => showToast({ tone: "error", text: describeAccountError(error) }),
    });

  // mutateAsync, because mutate's callbacks are dropped when the session ends and this unmounts.
  const handleDelete = () =>
    deletion.mutateAsync().then(
      () => showToast({ text: "Account deleted" }),
      (error) => showToast({ tone: "error", text: describeAccountError(error) }),
    );

  return (
    <Screen title="Account" onBack={onBack}>
      <Card style={styles.summary}>
        <IconTile icon="account-check" color="green" size={72} />
        <AppText variant="heading" align="center" maxScale={1.3} style={styles.email}>
          {email}
        </AppText>
        <Pill icon="check" label="Signed in" color="green" />
      </Card>
      <ListCard>
        <ActionRow
          icon="key-variant"
          color="blue"
          title="Set or change password"
          subtitle="We email you a code first"
          isBusy={codeRequest.isPending}
          isDisabled={isBusy}
          onPress={handleSetPassword}
        />
        <ActionRow
          icon="logout"
          color="orange"
          title="Sign out"
          isDisabled={isBusy}
          onPress={() => setOpenModal("signOut")}
        />
        <ActionRow
          icon="account-remove"
          color="red"
          title="Delete account"
          isBusy={deletion.isPending}
          isDisabled={isBusy}
          onPress={() => setOpenModal("delete")}
        />
      </ListCard>
      <AppText variant="detail" color="secondaryText" align="center">
        Your passes are stored on this phone, not in your account. Make a backup to keep them safe.
      </AppText>
      <ConfirmModal
        isVisible={openModal === "signOut"}
        title="Sign out?"
        message="Your passes, garage and subscription stay on this phone."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onClose={handleCloseModal}
      />
      <ConfirmModal
        isVisible={openModal === "delete"}
        title="Delete your account?"
        message={
          "Your email and password are erased for good. Your passes stay on this phone.\n\n" +
          "A subscription keeps billing until you cancel it under Subscription on the Driver tab."
        }
        confirmLabel="Delete account"
        onConfirm={handleDelete}
        onClose={handleCloseModal}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.xxl },
  email: { alignSelf: "stretch" },
});
