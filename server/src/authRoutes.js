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

export const registerAuthRoutes = async (
  app,
  { database, mailer, rateLimits, passwordScryptCost },
) => {
  app.post("/auth/request-code", { schema: { body: EMAIL_BODY } }, async (request, reply) => {
    await rateLimits.limitCodeRequest(request, () =>
      issueCode(database, mailer, {
        email: request.body.email,
        purpose: "signIn",
        logger: request.log,
      }),
    );
    return reply.code(204).send();
  });

  app.post("/auth/verify", { schema: { body: CREDENTIALS_BODY } }, async (request) => {
    const { body } = request;
    const token = await (body.code
      ? rateLimits.limitVerification(request, () =>
          signInWithCode(database, body, passwordScryptCost),
        )
      : rateLimits.limitPasswordVerification(request, () =>
          signInWithPassword(database, body, passwordScryptCost),
        ));
    return { token };
  });

  app.get("/auth/session", async (request) => loadSession(database, readBearerToken(request)));

  app.post("/auth/signout", async (request, reply) => {
    await deleteSession(database, readBearerToken(request));
    return reply.code(204).send();
  });

  app.delete("/auth/account", async (request, reply) => {
    try {
      const { email } = await loadSession(database, readBearerToken(request));
      await database.runTransaction((transaction) => deleteAccount(transaction, email));
    } catch (error) {
      // Idempotent, so that a client can retry after a lost response.
      if (error.code !== "accountDeleted") throw error;
    }
    return reply.code(204).send();
  });
};
