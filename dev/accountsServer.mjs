// The accounts server with a mailer that prints the codes. start.mjs supplies HOST and PORT.
import { buildApp } from "../server/src/app.js";
import { migrateDatabase } from "../server/src/database.js";
import { allowPreviewOrigin } from "./previewCors.mjs";

const { DATABASE_URL, HOST, PORT } = process.env;

const printingMailer = {
  sendCode: async ({ email, purpose, code }) =>
    console.log(`Code for ${email} (${purpose}): ${code}`),
};

try {
  await migrateDatabase(DATABASE_URL);
  const app = await buildApp({
    databaseUrl: DATABASE_URL,
    mailer: printingMailer,
    loggerOptions: { level: "warn" },
  });
  allowPreviewOrigin(app);
  await app.listen({ host: HOST, port: Number(PORT) });
  console.log(`Accounts server: http://localhost:${PORT}. Sign-in codes are printed here.`);
} catch (error) {
  console.error(`Sign-in is unavailable. ${error.message}`);
  // Exit code 0 keeps start.mjs from stopping the app, which works without sign-in.
  process.exit(0);
}
