import { MessageState } from "../../components/MessageState";
import { Screen } from "../../components/Screen";
import { ROUTES } from "../../constants/routes";
import { useAccount, useIsSignInAvailable } from "../../hooks/useAccount";
import { SignedInView } from "./SignedInView";
import { SignInView } from "./SignInView";

export const AccountScreen = ({ navigation }) => {
  const { status, email, sentCode } = useAccount();
  const isSignInAvailable = useIsSignInAvailable();

  const handleCodeSent = (params) => navigation.navigate(ROUTES.signInCode, params);

  if (!isSignInAvailable) {
    return (
      <Screen title="Sign in" onBack={navigation.goBack}>
        <MessageState
          icon="account-off"
          title="Sign-in is unavailable in this build"
          message="Everything else in Slipline works without an account."
        />
      </Screen>
    );
  }
  if (status === "signedIn") {
    return <SignedInView email={email} onCodeSent={handleCodeSent} onBack={navigation.goBack} />;
  }
  return (
    <SignInView
      initialEmail={sentCode?.email ?? email ?? ""}
      isExpired={status === "expired"}
      onCodeSent={handleCodeSent}
      onBack={navigation.goBack}
    />
  );
};
