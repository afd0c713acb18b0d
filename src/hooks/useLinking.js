import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";

export const useLinking = () => {
  const { linking } = useServices();
  const showToast = useToast();

  const openExternalTarget = async (openTarget) => {
    try {
      await openTarget();
    } catch {
      showToast({ tone: "error", text: "This phone could not open that." });
    }
  };

  return {
    openSettings: () => openExternalTarget(() => linking.openSettings()),
    openUrl: (url) => openExternalTarget(() => linking.openURL(url)),
  };
};
