import { useEffect, useReducer, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { startLoggerScan } from "../services/logger/loggerScan";

/** Scans while mounted, and starts again when Bluetooth is switched on or off. */
export const useLoggerScan = () => {
  const services = useServices();
  const [scanNumber, restartScan] = useReducer((number) => number + 1, 0);
  const [{ loggers = [], isSearchEmpty = false, errorCode = null }, setScan] = useState({});

  useEffect(() => startLoggerScan(services, setScan), [services, scanNumber]);
  useEffect(() => services.loggerLink.onAccessChange(restartScan), [services]);

  return { loggers, isSearchEmpty, errorCode, restartScan };
};
