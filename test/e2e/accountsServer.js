/** A Playwright fixture: the real accounts server, which the app uses from its next page load. */
export const provideAccountsServer = async ({ page }, provideFixture) => {
  const { allowPreviewOrigin } = await import("../../dev/previewCors.mjs");
  const { startTestServer } = await import("../../server/test/testServer.js");
  const server = await startTestServer({ configureApp: allowPreviewOrigin });
  await page.addInitScript((apiUrl) => {
    globalThis.sliplineApiUrl = apiUrl;
  }, server.url);

  await provideFixture(server);

  await server.close();
};
