import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { BrandMark } from "../../components/BrandMark";
import { LegalLinks } from "../../components/connected/LegalLinks";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { SPACING } from "../../constants/theme";
import { useBuildConfig } from "../../hooks/useBuildConfig";

export const AboutScreen = ({ navigation }) => {
  const { appVersion } = useBuildConfig();

  return (
    <Screen title="About" onBack={navigation.goBack}>
      <View style={styles.identity}>
        <BrandMark size={96} />
        <AppText variant="largeTitle">Slipline</AppText>
        <AppText color="secondaryText">Version {appVersion}</AppText>
      </View>
      <Notice
        icon="car-sports"
        title="For RC vehicles only"
        message="Run where people and traffic are well clear of the track and the shutdown area."
      />
      <Notice
        icon="shield-lock"
        color="green"
        title="Your runs stay on this phone"
        message="They leave it only when you share, export, back up or race Head-to-Head."
      />
      <LegalLinks />
      <AppText variant="caption" color="secondaryText" align="center">
        Slipline is not affiliated with RaceBox. Set in Inter (SIL Open Font License), with Material
        Design Icons (Apache 2.0).
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.lg },
});
