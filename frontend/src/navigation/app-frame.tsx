// What surrounds every screen: fonts, the palette, the system's bars, dialogs and toasts.
// It opens no database, because the browser's sign-in popup loads it too.
import { DarkTheme, DefaultTheme, ThemeProvider as NavigatorTheme } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useCallback, useEffect, useMemo, useState, type ReactNode } from "react";
import { ConfirmHost, toast, ToastHost } from "@/components";
import { paletteSetting } from "@/device/palette-setting";
import { ThemeProvider, usePalette, type PaletteName } from "@/theme";
import { useAppFonts } from "@/theme/use-app-fonts";

void SplashScreen.preventAutoHideAsync();

export function AppFrame({ children }: { children: ReactNode }) {
  const ready = useAppFonts();
  const [name, setName] = useState<PaletteName>(() =>
    paletteSetting.read() === "sunlight" ? "sunlight" : "night",
  );
  const choose = useCallback((next: PaletteName) => {
    setName(next);
    paletteSetting.write(next).catch(() => toast.warning("This look won't be remembered."));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <ThemeProvider name={name} choose={choose}>
      <SystemColors>{children}</SystemColors>
      <ConfirmHost />
      <ToastHost />
    </ThemeProvider>
  );
}

/** Paints what the app doesn't draw itself: the status bar, the window and the navigator. */
function SystemColors({ children }: { children: ReactNode }) {
  const { dark, ground, text } = usePalette();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: ground, card: ground, text } };
  }, [dark, ground, text]);

  useEffect(() => void setBackgroundColorAsync(ground), [ground]);

  return (
    <NavigatorTheme value={theme}>
      <StatusBar style={dark ? "light" : "dark"} />
      {children}
    </NavigatorTheme>
  );
}
