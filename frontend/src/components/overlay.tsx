// What opens over a screen: a full-window overlay, or a sheet, which is a dialog on a wide window.
// Each is open for as long as it is rendered.
import { useUnloadWarning } from "@/device/browser-exits";
import { useOpeningFocus } from "@/device/dialog-focus";
import { useWide } from "@/hooks/use-wide";
import { IconButton } from "./button";
import { askToDiscard, ConfirmHost } from "./confirm";
import { Layer, type LayerProps } from "./layer";
import { Panel, type PanelProps } from "./panel";

export function Overlay({ children, ...layer }: LayerProps) {
  return (
    <Layer {...layer}>
      {children}
      <ConfirmHost />
    </Layer>
  );
}

/** With `unsaved`, every way of closing the sheet asks first. */
export function Sheet({ unsaved, onClose, ...panel }: PanelProps & { unsaved?: boolean }) {
  const wide = useWide();
  const wayOut = useOpeningFocus();
  useUnloadWarning(Boolean(unsaved));

  async function close() {
    if (!unsaved || (await askToDiscard())) onClose();
  }

  return (
    <Overlay label={panel.title} onClose={close}>
      <Panel
        {...panel}
        docked={!wide}
        onClose={close}
        corner={<IconButton ref={wayOut} icon="close" label="Close" onPress={close} />}
      />
    </Overlay>
  );
}
