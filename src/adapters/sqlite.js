import { openDatabaseAsync } from "expo-sqlite";

export const DATABASE_NAME = "slipline.db";

export const openDatabaseConnection = () => openDatabaseAsync(DATABASE_NAME);
