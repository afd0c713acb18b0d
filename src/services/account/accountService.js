import {
  endSession,
  expireSession,
  recordSentCode,
  selectAccount,
  startSession,
} from "../../store/accountSlice";
import { reportDefect } from "../crashReports/errorReporting";
import { createAccountApi } from "./accountApi";
import { getSentCodeAgeMs } from "./sentCode";

const TOKEN_KEY = "slipline.sessionToken";

/** Sign-in and the session. Only a 401 ends a session without the racer asking for it. */
export const createAccountService = ({
  fetch,
  config,
  secureStorage,
  store,
  clock,
  appLifecycle,
  crashReporter,
}) => {
  const api = createAccountApi({ fetch, apiUrl: config.apiUrl, clock });
  const isAvailable = Boolean(config.apiUrl);
  let sessionNumber = 0;

  const getAccount = () => selectAccount(store.getState());

  const handleBackgroundError = (error) => reportDefect(crashReporter, error);

  /** A failure is retried at the next launch. */
  const deleteToken = () => secureStorage.deleteItemAsync(TOKEN_KEY).catch(handleBackgroundError);

  const clearSession = async () => {
    sessionNumber += 1;
    await deleteToken();
    store.dispatch(endSession());
  };

  const sendWithToken = async (sendRequest) => {
    const requestSessionNumber = sessionNumber;
    try {
      return await sendRequest(await secureStorage.getItemAsync(TOKEN_KEY));
    } catch (error) {
      // A late 401 says nothing about a session that started after the request.
      if (requestSessionNumber !== sessionNumber) throw error;
      if (error.code === "accountDeleted") await clearSession();
      else if (error.details?.status === 401) store.dispatch(expireSession());
      throw error;
    }
  };

  const checkSession = () => {
    if (isAvailable && getAccount().status === "signedIn") {
      sendWithToken(api.getSession).catch(handleBackgroundError);
    }
  };

  const requestCode = async (email) => {
    await api.requestCode(email);
    store.dispatch(recordSentCode({ email, sentAt: clock.getEpochMs() }));
  };

  /** Keeps an unexpired code, because a new one replaces it and counts towards the hourly limit. */
  const ensureCode = async (email) => {
    if (getSentCodeAgeMs(getAccount(), email, clock.getEpochMs()) === null)
      await requestCode(email);
  };

  /** `credentials` is { email, code }, { email, password }, or all three to set the password. */
  const signIn = async (credentials) => {
    const { token } = await api.verifyCredentials(credentials);
    await secureStorage.setItemAsync(TOKEN_KEY, token);
    sessionNumber += 1;
    store.dispatch(startSession(credentials.email));
  };

  /** Does not wait for the server: without a network, the discarded token expires by itself. */
  const signOut = async () => {
    const token = await secureStorage.getItemAsync(TOKEN_KEY).catch(handleBackgroundError);
    await clearSession();
    if (token) api.signOut(token).catch(handleBackgroundError);
  };

  const deleteAccount = async () => {
    await sendWithToken(api.deleteAccount);
    await clearSession();
  };

  // The iOS keychain outlives a reinstall. The persisted status does not, so it marks the install.
  if (getAccount().status === "signedOut") deleteToken();
  checkSession();
  appLifecycle.onActiveChange((isActive) => isActive && checkSession());

  return { isAvailable, requestCode, ensureCode, signIn, signOut, deleteAccount };
};
