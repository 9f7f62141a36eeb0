// The back camera's viewfinder, and the permission to use it.
import { CameraView, Camera as Permissions } from "expo-camera";
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from "react";
import type { ViewProps } from "react-native";
import { onForeground } from "./foreground";

const FRAME_WAIT_MS = 100;
const FRAME_TRIES = 30;

type Access = "asking" | "granted" | "denied";

/** Asks once, and looks again whenever the person comes back, perhaps from Settings. */
export function useCameraAccess(): Access {
  const [access, setAccess] = useState<Access>("asking");

  useEffect(() => {
    const follow = (answer: Promise<{ granted: boolean }>) =>
      answer.then(
        ({ granted }) => setAccess(granted ? "granted" : "denied"),
        () => setAccess("denied"),
      );
    void follow(Permissions.requestCameraPermissionsAsync());
    return onForeground(() => follow(Permissions.getCameraPermissionsAsync()));
  }, []);

  return access;
}

export interface CameraHandle {
  /** Resolves to a temporary file, for photoFiles.save. */
  takePhoto(): Promise<string>;
}

interface Props {
  ref: Ref<CameraHandle>;
  style?: ViewProps["style"];
  torch?: boolean;
  onReady: () => void;
  onError: (message: string) => void;
}

export function Camera({ ref, style, torch, onReady, onError }: Props) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => shoot(view.current) }), []);
  return (
    <CameraView
      ref={view}
      style={style}
      facing="back"
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(message)}
    />
  );
}

/** The camera reports ready a moment before it has a frame, so an early shot waits for one. */
async function shoot(view: CameraView | null, tries = FRAME_TRIES): Promise<string> {
  if (!view) throw new Error("The camera is not open.");
  try {
    return (await view.takePictureAsync({ imageType: "jpg", quality: 0.9 })).uri;
  } catch (error) {
    const early = (error as { code?: string }).code === "ERR_CAMERA_NOT_READY";
    if (!early || tries === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, FRAME_WAIT_MS));
    return shoot(view, tries - 1);
  }
}
