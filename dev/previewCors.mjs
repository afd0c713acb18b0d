import corsPlugin from "@fastify/cors";

/** Lets the browser preview call the accounts server from another port. Phones need no CORS. */
export const allowPreviewOrigin = (app) => {
  app.register(corsPlugin, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ["GET", "POST", "DELETE"],
  });
};
