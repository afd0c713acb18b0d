import concurrently from "concurrently";

const isLan = process.argv.includes("--lan");
const port = process.env.SLIPLINE_DEV_PORT ?? "8081";

const LOOPBACK_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" };

const appCommand = {
  name: "app",
  command: `expo start dev --dev-client --web --port ${port} ${isLan ? "--lan" : "--localhost"}`,
  env: { EXPO_NO_TELEMETRY: "1", BROWSER: "none", ...(isLan ? {} : LOOPBACK_ENVIRONMENT) },
};

console.log(`Slipline with a simulated logger: http://localhost:${port}`);

concurrently([appCommand], { raw: true, killOthersOn: ["failure"] }).result.catch(() => {
  process.exitCode = 1;
});
