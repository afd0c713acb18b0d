import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { BrandMark } from "../../components/BrandMark";
import { LegalLinks } from "../../components/connected/LegalLinks";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { SPACING } from "../../constants/theme";
import { useBuildConfig } from "../../hooks/useBuildConfig";

const PHONE_BACKUP_MESSAGE = [
  "If it's on, it holds your runs with their GPS positions, your cars and your drivers.",
  "On a new phone you choose your settings and sign in again, and Slipline rechecks your subscription.",
  Platform.OS === "android" && "Google stops backing up at 25 MB, so keep a backup file too.",
]
  .filter(Boolean)
  .join(" ");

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
        title="Your runs are stored on this phone"
        message="Slipline sends them only when you share, export, back up or race Head-to-Head."
      />
      <Notice
        icon="cloud-upload"
        color="purple"
        title="Your phone's own backup"
        message={PHONE_BACKUP_MESSAGE}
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
