// The camera. A shot is saved before it is previewed, so leaving in any way loses nothing.
import { plural } from "@walkthrough/core";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner, Button, DetailHeader, IconButton, Row } from "@/components";
import { usePhotoActions, type PhotoView } from "@/data";
import { Camera, useCameraAccess, type CameraHandle } from "@/device/camera";
import { haptics } from "@/device/haptics";
import { reasonOf } from "@/forms/reason";
import { radius, themedStyles } from "@/theme";
import { useCameraDenied } from "./camera-denied";
import { PermissionNotice } from "./permission-notice";
import { PhotoImage } from "./photo-image";
import { PhotoScreen } from "./photo-screen";
import type { Subject } from "./subject";

interface Props {
  subject: Subject;
  about: string;
  onClose: () => void;
}

export function CameraFlow({ subject, about, onClose }: Props) {
  const styles = useStyles();
  const access = useCameraAccess();
  const { add, remove } = usePhotoActions();
  const [denied, setDenied] = useCameraDenied(subject.walkId);
  const camera = useRef<CameraHandle>(null);
  const [lens, setLens] = useState<"starting" | "ready" | "broken">("starting");
  const [torch, setTorch] = useState(false);
  const [busy, setBusy] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const [preview, setPreview] = useState<PhotoView>();
  const [count, setCount] = useState(0);
  const [error, setError] = useState<string>();

  // A camera that won't start blocks a demanded photo just as a denied one does.
  const off = access === "denied" || lens === "broken";
  const remember = useEffectEvent((isOff: boolean) => isOff !== denied && setDenied(isOff));
  useEffect(() => {
    if (off || lens === "ready") remember(off);
  }, [off, lens]);

  // Closing the camera under a shot would lose it, so Back waits for the shot to be saved.
  const leave = () => setLeaving(true);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (leaving && !busy) close();
  }, [leaving, busy]);

  async function shoot() {
    setBusy(true);
    setError(undefined);
    const uri = await camera.current?.takePhoto().catch(() => null);
    const saved = uri ? await add(uri, subject) : null;
    setBusy(false);
    if (!saved?.ok) {
      setLeaving(false);
      return setError(saved ? reasonOf(saved) : "The camera failed. Try again.");
    }
    haptics.tap();
    setPreview(saved.value);
    setCount((before) => before + 1);
  }

  async function retake({ id }: PhotoView) {
    setPreview(undefined);
    const removed = await remove(id);
    if (removed.ok) setCount((before) => before - 1);
    else setError(reasonOf(removed));
  }

  const header = (
    <DetailHeader
      title={about}
      subtitle={count > 0 ? `${plural(count, "photo")} saved on device` : "Camera"}
      onBack={leave}
      action={
        !off && (
          <IconButton
            icon={torch ? "flashlight" : "flashlight-outline"}
            label={torch ? "Turn the light off" : "Turn the light on"}
            tone={torch ? "warning" : undefined}
            onPress={() => setTorch(!torch)}
          />
        )
      }
    />
  );
  const shutter = (
    <Button
      size="large"
      icon="camera"
      label="Take photo"
      busy={busy}
      disabled={lens !== "ready"}
      onPress={shoot}
    />
  );
  const footer = (
    <>
      {error ? <Banner tone="danger" title={error} /> : null}
      {preview && (
        <Row>
          <Button
            kind="secondary"
            icon="refresh"
            label="Retake"
            onPress={() => retake(preview)}
            style={styles.half}
          />
          <Button
            kind="secondary"
            icon="add"
            label="Another"
            onPress={() => setPreview(undefined)}
            style={styles.half}
          />
        </Row>
      )}
      {preview || off ? <Button size="large" label="Done" onPress={onClose} /> : shutter}
    </>
  );
  return (
    <PhotoScreen label="Camera" onClose={leave} header={header} footer={footer}>
      {access === "denied" && <PermissionNotice device="Camera" />}
      {lens === "broken" && (
        <Banner tone="warning" title="The camera didn't start" message="Type a note instead." />
      )}
      {access === "asking" && <View style={styles.frame} />}
      {access === "granted" && !off && (
        <View style={styles.frame}>
          <Camera
            ref={camera}
            style={StyleSheet.absoluteFill}
            torch={torch}
            onReady={() => setLens("ready")}
            onError={() => setLens("broken")}
          />
          {preview && <PhotoImage photo={preview} label="The photo just taken" fit="contain" />}
        </View>
      )}
    </PhotoScreen>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  frame: { flex: 1, overflow: "hidden", borderRadius: radius.lg, backgroundColor: raised },
  half: { flex: 1 },
}));
