import concurrently from "concurrently";

const LOOPBACK_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" };
const SERVER_PORT_OFFSET = 1000;

/** Passed on to `expo start`. */
const expoArguments = process.argv.slice(2);
const isLan = expoArguments.includes("--lan");
if (!isLan) expoArguments.push("--localhost");
const port = Number(process.env.SLIPLINE_DEV_PORT ?? 8081);
const serverPort = port + SERVER_PORT_OFFSET;
const hasLocalServer = Boolean(process.env.DATABASE_URL) && !process.env.SLIPLINE_API_URL;
const apiUrl = hasLocalServer ? `http://localhost:${serverPort}` : process.env.SLIPLINE_API_URL;

const appCommand = {
  name: "app",
  command: `expo start dev --dev-client --web --port ${port} ${expoArguments.join(" ")}`,
  env: {
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_URL: apiUrl,
    BROWSER: "none",
    ...(isLan ? {} : LOOPBACK_ENVIRONMENT),
  },
};

const serverCommand = {
  name: "server",
  command: "node dev/accountsServer.mjs",
  env: { HOST: isLan ? "0.0.0.0" : "localhost", PORT: serverPort },
};

console.log(`Slipline with a simulated logger: http://localhost:${port}`);
if (!apiUrl)
  console.log("Sign-in is off. To turn it on, set DATABASE_URL to a PostgreSQL database.");

const commands = hasLocalServer ? [appCommand, serverCommand] : [appCommand];
concurrently(commands, { raw: true, killOthersOn: ["failure"] }).result.catch(() => {
  process.exitCode = 1;
});
