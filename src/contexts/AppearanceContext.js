import { createContext, useContext, useMemo } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { THEME_COLORS } from "../constants/theme";
import { UNIT_SYSTEMS } from "../utils/units";

const AppearanceContext = createContext({ textScale: 1, units: UNIT_SYSTEMS.imperial });

/** Follows the system's theme and font scale. A nested provider inherits what it does not set. */
export const AppearanceProvider = ({ scheme, textScale, units, children }) => {
  const parent = useContext(AppearanceContext);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const systemFontScale = useWindowDimensions().fontScale;

  const appearance = useMemo(() => {
    const resolvedScheme = scheme ?? systemScheme;
    const resolvedTextScale = textScale ?? parent.textScale;
    return {
      scheme: resolvedScheme,
      colors: THEME_COLORS[resolvedScheme],
      textScale: resolvedTextScale,
      fontScale: systemFontScale * resolvedTextScale,
      units: units ?? parent.units,
    };
  }, [parent, scheme, systemFontScale, systemScheme, textScale, units]);

  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
};

/** Returns { scheme, colors, fontScale, units }. */
export const useAppearance = () => useContext(AppearanceContext);
