import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as yup from "yup";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormField } from "../../components/FormField";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { useEnsureCode, useSentCodeAgeMs, useSignIn, useSignOut } from "../../hooks/useAccount";
import { EMAIL_SCHEMA, PASSWORD_SCHEMA } from "../../services/account/accountRules.mjs";
import { describeAccountError } from "./accountErrorTexts";
import { PasswordField } from "./PasswordField";
import { RequestError } from "./RequestError";

const EMAIL_FORM_SCHEMA = yup.object({ email: EMAIL_SCHEMA });
const PASSWORD_FORM_SCHEMA = EMAIL_FORM_SCHEMA.shape({ password: PASSWORD_SCHEMA });

const WELCOME_NOTICE = {
  icon: "account-circle",
  title: "Sign in or create an account",
  message: "It's optional. Your passes stay on this phone either way.",
};

const EXPIRED_NOTICE = {
  icon: "account-clock",
  color: "orange",
  title: "Sign in again",
  message: "Your session has ended. You can keep recording, and your passes are safe.",
};

export const SignInView = ({ initialEmail, isExpired, onCodeSent, onBack }) => {
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const codeRequest = useEnsureCode();
  const signIn = useSignIn();
  const signOut = useSignOut();
  const { control, handleSubmit, setError, setFocus, trigger } = useForm({
    defaultValues: { email: initialEmail, password: "" },
    resolver: yupResolver(isUsingPassword ? PASSWORD_FORM_SCHEMA : EMAIL_FORM_SCHEMA),
  });
  const typedEmail = EMAIL_SCHEMA.cast(useWatch({ control, name: "email" }));
  const hasSentCode = useSentCodeAgeMs(typedEmail) !== null;
  const isBusy = codeRequest.isPending || signIn.isPending;
  const error = codeRequest.error ?? signIn.error;

  const openCodeScreen = (email) => {
    codeRequest.reset();
    onCodeSent({ email, isPasswordRequired: isUsingPassword });
  };

  const requestCode = (email) => {
    if (isBusy) return;
    signIn.reset();
    codeRequest.mutate(email, { onSuccess: () => openCodeScreen(email) });
  };

  const handleSignInError = (signInError) => {
    if (signInError.code !== "invalidPassword") return;
    signIn.reset();
    setError("password", { message: describeAccountError(signInError) }, { shouldFocus: true });
  };

  const signInWithPassword = (credentials) => {
    if (isBusy) return;
    codeRequest.reset();
    signIn.mutate(credentials, { onError: handleSignInError });
  };

  const handleContinue = handleSubmit((values) =>
    isUsingPassword ? signInWithPassword(values) : requestCode(values.email),
  );

  const handleForgotPassword = async () => {
    const isEmailValid = await trigger("email", { shouldFocus: true });
    if (isEmailValid) requestCode(typedEmail);
  };

  const handleToggleMethod = () => {
    codeRequest.reset();
    signIn.reset();
    setIsUsingPassword(!isUsingPassword);
  };

  const handleStaySignedOut = () => {
    signOut();
    onBack();
  };

  const codeLabel = hasSentCode ? "Enter my code" : "Email me a code";
  const footer = (
    <>
      {error && <RequestError error={error} />}
      <Button
        label={isUsingPassword ? "Sign in" : codeLabel}
        isBusy={isBusy}
        onPress={handleContinue}
      />
    </>
  );

  return (
    <Screen title="Sign in" footer={footer} onBack={onBack}>
      {isExpired ? (
        <Notice {...EXPIRED_NOTICE}>
          <TextButton label="Stay signed out" isDisabled={isBusy} onPress={handleStaySignedOut} />
        </Notice>
      ) : (
        <Notice {...WELCOME_NOTICE} />
      )}
      <Card>
        <FormField
          control={control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete={isUsingPassword ? "username" : "email"}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={isUsingPassword ? "next" : "send"}
          onSubmitEditing={isUsingPassword ? () => setFocus("password") : handleContinue}
        />
        {isUsingPassword && (
          <PasswordField
            control={control}
            label="Password"
            autoComplete="current-password"
            onSubmitEditing={handleContinue}
          >
            <TextButton
              label="Forgot password?"
              variant="detail"
              isDisabled={isBusy}
              onPress={handleForgotPassword}
            />
          </PasswordField>
        )}
        {/* The email can arrive although the response was lost, or before the limit was reached. */}
        {codeRequest.isError && (
          <TextButton
            label="I already have a code"
            onPress={() => openCodeScreen(codeRequest.variables)}
          />
        )}
      </Card>
      <TextButton
        label={isUsingPassword ? "Use an emailed code instead" : "Use a password instead"}
        isDisabled={isBusy}
        onPress={handleToggleMethod}
      />
    </Screen>
  );
};
