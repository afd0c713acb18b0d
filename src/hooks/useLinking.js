import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";

export const useLinking = () => {
  const { linking } = useServices();
  const showToast = useToast();

  const handleError = () => showToast({ tone: "error", text: "This phone could not open that." });

  return {
    openSettings: () => linking.openSettings().catch(handleError),
    openUrl: (url) => linking.openURL(url).catch(handleError),
  };
};
