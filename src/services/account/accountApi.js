import { CodedError } from "../../utils/CodedError";

const REQUEST_TIMEOUT_MS = 8000;

/**
 * The accounts server's HTTP API. A call rejects with a CodedError whose code is "requestTimeout",
 * "serverUnreachable", "unexpectedResponse" or the server's own. `details.status` is the HTTP status.
 */
export const createAccountApi = ({ fetch, apiUrl, clock }) => {
  const fetchJson = async (path, options) => {
    const controller = new AbortController();
    const cancelTimeout = clock.scheduleTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const url = apiUrl.replace(/\/$/, "") + path;
      const response = await fetch(url, { ...options, signal: controller.signal });
      const isJson = response.headers.get("content-type")?.startsWith("application/json");
      return { status: response.status, json: isJson ? await response.json() : null };
    } catch (error) {
      throw controller.signal.aborted
        ? new CodedError(
            "requestTimeout",
            `No response to path=${path} within timeoutMs=${REQUEST_TIMEOUT_MS}`,
          )
        : new CodedError("serverUnreachable", `Request to path=${path} failed: ${error.message}`);
    } finally {
      cancelTimeout();
    }
  };

  const sendRequest = async (method, path, { token, body }) => {
    const { status, json } = await fetchJson(path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { "Content-Type": "application/json" }),
      },
      body: body && JSON.stringify(body),
    });
    // A 200 without JSON comes from something else, such as a Wi-Fi login page.
    if (status === 204 || (status === 200 && json)) return json;
    throw new CodedError(
      json?.error ?? "unexpectedResponse",
      `Request to path=${path} returned status=${status}`,
      { status, retryAfterSeconds: json?.retryAfterSeconds },
    );
  };

  return {
    requestCode: (email) => sendRequest("POST", "/auth/request-code", { body: { email } }),
    verifyCredentials: (credentials) => sendRequest("POST", "/auth/verify", { body: credentials }),
    getSession: (token) => sendRequest("GET", "/auth/session", { token }),
    signOut: (token) => sendRequest("POST", "/auth/signout", { token }),
    deleteAccount: (token) => sendRequest("DELETE", "/auth/account", { token }),
  };
};
