import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";

export const useLinking = () => {
  const { linking } = useServices();
  const showToast = useToast();

  const openOrReport = async (openTarget) => {
    try {
      await openTarget();
    } catch {
      showToast({ tone: "error", text: "This phone could not open that." });
    }
  };

  return {
    openSettings: () => openOrReport(() => linking.openSettings()),
    openUrl: (url) => openOrReport(() => linking.openURL(url)),
  };
};
