// A native modal window, edge to edge, that measures its own safe area.
import type { ReactNode } from "react";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useBrowserBack } from "@/device/browser-exits";
import { Grounded } from "./ground";

export interface LayerProps {
  label: string;
  /** Also called by Android's or a browser's Back, and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

export function Layer({ label, onClose, children }: LayerProps) {
  useBrowserBack(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        {/* Context crosses into a modal, but the ground of the screen under it does not. */}
        <Grounded value={false}>{children}</Grounded>
      </SafeAreaProvider>
    </Modal>
  );
}
