import { BackupScreen } from "../../screens/backup/BackupScreen";
import { ExportScreen } from "../../screens/backup/ExportScreen";

export const DATA_ROUTES = [
  { name: "Backup", component: BackupScreen },
  { name: "Export", component: ExportScreen },
];
