import { deleteAccount, signInWithCode, signInWithPassword } from "./accounts.js";
import { ApiError } from "./ApiError.js";
import { issueCode } from "./emailCodes.js";
import { deleteSession, loadSession } from "./sessions.js";
import { CREDENTIALS_BODY, EMAIL_BODY } from "./validation.js";

const readBearerToken = (request) => {
  const match = request.headers.authorization?.match(/^Bearer +(\S+)$/i);
  if (!match) throw new ApiError("invalidToken");
  return match[1];
};

export const registerAuthRoutes = async (app, { database, mailer, rateLimits }) => {
  app.post("/auth/request-code", { schema: { body: EMAIL_BODY } }, async (request, reply) => {
    await rateLimits.limitCodeRequest(request, () =>
      issueCode(database, mailer, { email: request.body.email, purpose: "signIn" }),
    );
    return reply.code(204).send();
  });

  app.post("/auth/verify", { schema: { body: CREDENTIALS_BODY } }, async (request) => {
    const signIn = request.body.code ? signInWithCode : signInWithPassword;
    const token = await rateLimits.limitVerification(request, () => signIn(database, request.body));
    return { token };
  });

  app.get("/auth/session", async (request) => loadSession(database, readBearerToken(request)));

  app.post("/auth/signout", async (request, reply) => {
    await deleteSession(database, readBearerToken(request));
    return reply.code(204).send();
  });

  app.delete("/auth/account", async (request, reply) => {
    const { email } = await loadSession(database, readBearerToken(request));
    await database.runTransaction((transaction) => deleteAccount(transaction, email));
    return reply.code(204).send();
  });
};
