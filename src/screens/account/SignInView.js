import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as yup from "yup";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormField } from "../../components/FormField";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { useRequestCode, useSignIn } from "../../hooks/useAccount";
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
  const codeRequest = useRequestCode();
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setError, setFocus, trigger } = useForm({
    defaultValues: { email: initialEmail, password: "" },
    resolver: yupResolver(isUsingPassword ? PASSWORD_FORM_SCHEMA : EMAIL_FORM_SCHEMA),
  });
  const isBusy = codeRequest.isPending || signIn.isPending;
  const error = codeRequest.error ?? signIn.error;

  const requestCode = (email) => {
    if (isBusy) return;
    signIn.reset();
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent({ email, isPasswordRequired: isUsingPassword }),
    });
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
    if (isEmailValid) requestCode(EMAIL_SCHEMA.cast(getValues("email")));
  };

  const handleToggleMethod = () => {
    codeRequest.reset();
    signIn.reset();
    setIsUsingPassword(!isUsingPassword);
  };

  const footer = (
    <>
      {error && <RequestError error={error} />}
      <Button
        label={isUsingPassword ? "Sign in" : "Email me a code"}
        isBusy={isBusy}
        onPress={handleContinue}
      />
    </>
  );

  return (
    <Screen title="Sign in" footer={footer} onBack={onBack}>
      <Notice {...(isExpired ? EXPIRED_NOTICE : WELCOME_NOTICE)} />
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
      </Card>
      <TextButton
        label={isUsingPassword ? "Use an emailed code instead" : "Use a password instead"}
        isDisabled={isBusy}
        onPress={handleToggleMethod}
      />
    </Screen>
  );
};
