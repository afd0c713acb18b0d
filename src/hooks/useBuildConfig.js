import { useServices } from "../contexts/ServicesContext";

export const useBuildConfig = () => useServices().config;
