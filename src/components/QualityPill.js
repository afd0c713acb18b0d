import { RUN_QUALITIES } from "../constants/runs";
import { Pill } from "./Pill";

const FAILED_PILL = { label: "Failed", icon: "close-circle", color: "red" };

export const QualityPill = ({ status, quality }) => (
  <Pill {...(status === "failed" ? FAILED_PILL : RUN_QUALITIES[quality])} />
);

export const PersonalBestPill = () => <Pill icon="trophy" label="Personal best" color="green" />;
