export const API_URL = "https://accounts.slipline.example";

const DEFAULT_RESPONSES = {
  "POST /auth/request-code": { status: 204 },
  "POST /auth/verify": { status: 200, json: { token: "token-1" } },
  "GET /auth/session": { status: 200, json: { email: "alex@example.com" } },
  "POST /auth/signout": { status: 204 },
  "DELETE /auth/account": { status: 204 },
};

export const NETWORK_FAILURE = { error: new TypeError("Network request failed") };
export const NO_RESPONSE = new Promise(() => {});
export const INVALID_TOKEN = { status: 401, json: { error: "invalidToken" } };

const createFetchResponse = ({ error, status, json }) => {
  if (error) throw error;
  const contentType = json ? "application/json; charset=utf-8" : "text/html";
  return { status, headers: new Map([["content-type", contentType]]), json: async () => json };
};

/** A fetch that records its requests and gives scripted responses. A response may be a promise. */
export const createFakeAccountsServer = () => {
  const responses = { ...DEFAULT_RESPONSES };
  const requests = [];

  const fetch = (url, { method, headers, body, signal }) =>
    new Promise((resolve, reject) => {
      const route = `${method} ${url.replace(API_URL, "")}`;
      requests.push({
        route,
        authorization: headers.Authorization,
        body: body && JSON.parse(body),
      });
      signal.addEventListener("abort", () => reject(new Error("Aborted")));
      Promise.resolve(responses[route]).then(createFetchResponse).then(resolve, reject);
    });

  const setResponse = (route, response) => {
    responses[route] = response;
  };

  return { fetch, requests, setResponse };
};
