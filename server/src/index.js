import { buildApp } from "./app.js";
import { migrateDatabase } from "./database.js";
import { readSettings } from "./settings.js";
import { createSmtpMailer } from "./smtpMailer.js";

try {
  const settings = readSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL);
  const app = await buildApp({
    databaseUrl: settings.DATABASE_URL,
    mailer: createSmtpMailer({ smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM }),
    trustProxy: settings.TRUST_PROXY,
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
  await app.listen({ host: settings.HOST, port: settings.PORT });
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
