// The accounts server with a mailer that prints the codes. start.mjs supplies HOST and PORT.
import { buildApp } from "../server/src/app.js";
import { migrateDatabase } from "../server/src/database.js";
import { allowPreviewOrigin } from "./previewCors.mjs";

const databaseUrl = process.env.DATABASE_URL;
const port = Number(process.env.PORT);

const printingMailer = {
  sendCode: async ({ email, purpose, code }) =>
    console.log(`Code for ${email} (${purpose}): ${code}`),
};

try {
  await migrateDatabase(databaseUrl);
  const app = await buildApp({
    databaseUrl,
    mailer: printingMailer,
    loggerOptions: { level: "warn" },
  });
  allowPreviewOrigin(app);
  await app.listen({ host: process.env.HOST, port });
  console.log(`Accounts server: http://localhost:${port}. Sign-in codes are printed here.`);
} catch (error) {
  console.error(`Sign-in is unavailable. ${error.message}`);
  // Exit code 0 keeps start.mjs from stopping the app, which works without sign-in.
  process.exit(0);
}
