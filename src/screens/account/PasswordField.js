import { useState } from "react";
import { View } from "react-native";
import { FormField } from "../../components/FormField";
import { Row } from "../../components/Row";
import { TextButton } from "../../components/TextButton";

/** The form's `password` field. `children` is an action beside the visibility toggle. */
export const PasswordField = ({ children, ...props }) => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View>
      <FormField
        name="password"
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        {...props}
      />
      <Row isSpread>
        <TextButton
          label={isVisible ? "Hide password" : "Show password"}
          variant="detail"
          onPress={() => setIsVisible(!isVisible)}
        />
        {children}
      </Row>
    </View>
  );
};
