import { ImportLogScreen } from "../../screens/logImport/ImportLogScreen";

export const IMPORT_ROUTES = [{ name: "ImportLog", component: ImportLogScreen }];
