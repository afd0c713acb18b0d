import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as yup from "yup";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { useToast } from "../../contexts/ToastContext";
import { useRequestCode, useResendCountdown, useSignIn } from "../../hooks/useAccount";
import {
  CODE_LIFETIME_MINUTES,
  CODE_SCHEMA,
  MIN_PASSWORD_LENGTH,
  PASSWORD_SCHEMA,
} from "../../services/account/accountRules.mjs";
import { describeAccountError } from "./accountErrorTexts";
import { CodeField } from "./CodeField";
import { PasswordField } from "./PasswordField";
import { RequestError } from "./RequestError";

const CODE_FORM_SCHEMA = yup.object({ code: CODE_SCHEMA });
const PASSWORD_FORM_SCHEMA = CODE_FORM_SCHEMA.shape({ password: PASSWORD_SCHEMA });

/** Verifies the code that was last emailed. With a password, this also sets or resets it. */
export const SignInCodeScreen = ({ navigation, route }) => {
  const { email, isPasswordRequired } = route.params;
  const [isSettingPassword, setIsSettingPassword] = useState(isPasswordRequired);
  const showToast = useToast();
  const signIn = useSignIn();
  const codeRequest = useRequestCode();
  const remainingSeconds = useResendCountdown(email);
  const { control, handleSubmit, resetField, setError, setFocus } = useForm({
    defaultValues: { code: "", password: "" },
    resolver: yupResolver(isSettingPassword ? PASSWORD_FORM_SCHEMA : CODE_FORM_SCHEMA),
  });
  const isBusy = signIn.isPending || codeRequest.isPending;
  const error = signIn.error ?? codeRequest.error;

  const handleSignedIn = () => {
    if (isSettingPassword) showToast({ text: "Password saved" });
    navigation.goBack();
  };

  const handleSignInError = (signInError) => {
    if (signInError.code !== "invalidCode") return;
    signIn.reset();
    // A full field has no room for a pasted or autofilled code.
    resetField("code");
    setError("code", { message: describeAccountError(signInError) }, { shouldFocus: true });
  };

  const handleVerify = handleSubmit(({ code, password }) => {
    if (isBusy) return;
    codeRequest.reset();
    const credentials = isSettingPassword ? { email, code, password } : { email, code };
    signIn.mutate(credentials, { onSuccess: handleSignedIn, onError: handleSignInError });
  });

  const handleCodeResent = () => {
    resetField("code");
    showToast({ text: "New code sent" });
  };

  const handleResend = () => {
    signIn.reset();
    codeRequest.mutate(email, { onSuccess: handleCodeResent });
  };

  const footer = (
    <>
      {error && <RequestError error={error} />}
      <Button
        label={isPasswordRequired ? "Save password" : "Sign in"}
        isBusy={isBusy}
        onPress={handleVerify}
      />
    </>
  );

  return (
    <Screen
      title={isPasswordRequired ? "Set a password" : "Enter your code"}
      footer={footer}
      onBack={navigation.goBack}
    >
      <Card>
        <CodeField
          control={control}
          onComplete={isSettingPassword ? () => setFocus("password") : handleVerify}
        />
        {isSettingPassword && (
          <PasswordField
            control={control}
            label="New password"
            placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
            autoComplete="new-password"
            onSubmitEditing={handleVerify}
          />
        )}
        {!isPasswordRequired && (
          <TextButton
            label={isSettingPassword ? "Skip the password" : "Also set a password"}
            isDisabled={isBusy}
            onPress={() => setIsSettingPassword(!isSettingPassword)}
          />
        )}
      </Card>
      <Notice
        icon="email-fast"
        title="Check your email"
        message={`Enter the newest code sent to ${email}. A code works for ${CODE_LIFETIME_MINUTES} minutes.`}
      >
        <TextButton
          label={
            remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : "Send a new code"
          }
          isDisabled={isBusy || remainingSeconds > 0}
          onPress={handleResend}
        />
      </Notice>
    </Screen>
  );
};
