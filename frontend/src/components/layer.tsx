// A native modal window, edge to edge, that measures its own safe area.
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useBrowserBack } from "@/device/browser-exits";
import { Grounded } from "./ground";
import { TextScaleLimit } from "./pinned";

export interface LayerProps {
  label: string;
  /** Also called by Android's or a browser's Back, and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

const Cover = createContext<(covered: boolean) => void>(() => {});

export function Layer({ label, onClose, children }: LayerProps) {
  useBrowserBack(onClose);
  const [covered, setCovered] = useState(false);
  const coverParent = use(Cover);
  useEffect(() => {
    coverParent(true);
    return () => coverParent(false);
  }, [coverParent]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      // A phone hides a covered window from screen readers by itself. A browser has to be told.
      aria-hidden={covered && Platform.OS === "web"}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        {/* Context crosses into a modal, but what it says of the screen under it does not hold. */}
        <Grounded value={false}>
          <TextScaleLimit value={undefined}>
            <Cover value={setCovered}>{children}</Cover>
          </TextScaleLimit>
        </Grounded>
      </SafeAreaProvider>
    </Modal>
  );
}
