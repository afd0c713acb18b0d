import formBodyPlugin from "@fastify/formbody";
import { deleteAccount } from "./accounts.js";
import {
  CONTENT_SECURITY_POLICY,
  renderCodePage,
  renderDeletedPage,
  renderEmailPage,
} from "./deletionPages.js";
import { issueCode, redeemCode } from "./emailCodes.js";
import { createErrorHandler } from "./errorHandler.js";
import { CODE_BODY, EMAIL_BODY } from "./validation.js";

/** Returns an error handler that shows the form again, with the error. */
const createFormErrorHandler = (renderForm) =>
  createErrorHandler((error, request) =>
    renderForm({ email: request.body?.email, errorMessage: error.message }),
  );

const CODE_FORM_OPTIONS = {
  schema: { body: CODE_BODY },
  errorHandler: createFormErrorHandler(renderCodePage),
};

/** The web pages on which a racer deletes an account without the app. */
export const registerDeletionRoutes = async (app, { database, mailer, rateLimits }) => {
  app.removeAllContentTypeParsers();
  await app.register(formBodyPlugin);

  app.setErrorHandler(createFormErrorHandler(renderEmailPage));
  app.addHook("onSend", async (_, reply) => {
    reply.type("text/html; charset=utf-8");
    reply.header("content-security-policy", CONTENT_SECURITY_POLICY);
  });

  app.get("/delete-account", async () => renderEmailPage({}));

  app.post("/delete-account", { schema: { body: EMAIL_BODY } }, async (request) => {
    const { email } = request.body;
    await rateLimits.limitCodeRequest(request, () =>
      issueCode(database, mailer, { email, purpose: "deletion", logger: request.log }),
    );
    return renderCodePage({ email });
  });

  app.post("/confirm-deletion", CODE_FORM_OPTIONS, async (request) => {
    const { email, code } = request.body;
    await rateLimits.limitVerification(request, () =>
      redeemCode(database, { email, purpose: "deletion", code }, (transaction) =>
        deleteAccount(transaction, email),
      ),
    );
    return renderDeletedPage({ email });
  });
};
