// Photos: listing them, adding and removing them, and where to draw each one from.
import { useMemo } from "react";
import { usePhotoUri } from "@/device/use-photo-uri";
import { addPhoto, removePhoto, type PhotoSubject } from "@/sync/actions/photos";
import { photosOf, type PhotoView } from "@/sync/views/photos";
import { useOfUnit } from "./records";
import { useEngine, useView } from "./session";

/** Newest first. */
export const usePhotos = ({ unitId }: { unitId: string }) => useOfUnit(useView(photosOf), unitId);

export function usePhotoActions() {
  const { store } = useEngine();
  return useMemo(
    () => ({
      add: (sourceUri: string, about: PhotoSubject) => addPhoto(store, sourceUri, about),
      remove: (id: string) => removePhoto(store, id),
    }),
    [store],
  );
}

/** For expo-image. Null while it is looked up, and for a photo that is neither here nor uploaded. */
export function usePhotoSource({ id, fileName, state }: PhotoView) {
  const { link } = useEngine();
  const localUri = usePhotoUri(fileName);
  return useMemo((): { uri: string; headers?: Record<string, string> } | null => {
    if (fileName) return localUri ? { uri: localUri } : null;
    if (state !== "stored") return null;
    const { url, token } = link.address(`/photos/${id}`);
    return { uri: url, headers: { Authorization: `Bearer ${token}` } };
  }, [link, id, fileName, state, localUri]);
}
