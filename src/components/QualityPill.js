import { getRunGrade } from "../utils/runs";
import { Pill } from "./Pill";

export const QualityPill = ({ run }) => <Pill {...getRunGrade(run)} />;

export const PersonalBestPill = () => <Pill icon="trophy" label="Personal best" color="green" />;
