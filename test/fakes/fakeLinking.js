/** React Native's Linking, keeping what the app opens in `openedUrls`. */
export const createFakeLinking = () => {
  const openedUrls = [];
  const openURL = async (url) => {
    openedUrls.push(url);
  };
  return { openedUrls, openURL, openSettings: () => openURL("app-settings:") };
};
