import { getRunGrade } from "../services/runs/runResults";
import { Pill } from "./Pill";

export const QualityPill = ({ run }) => <Pill {...getRunGrade(run)} />;

export const PersonalBestPill = () => <Pill icon="trophy" label="Personal best" color="green" />;
