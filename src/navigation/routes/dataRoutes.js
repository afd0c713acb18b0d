import { BackupScreen } from "../../screens/backup/BackupScreen";
import { ExportScreen } from "../../screens/backup/ExportScreen";
import { ShareScreen } from "../../screens/share/ShareScreen";

export const DATA_ROUTES = [
  { name: "Backup", component: BackupScreen },
  { name: "Export", component: ExportScreen },
  { name: "Share", component: ShareScreen },
];
