// The address at which a photo on this device can be shown.
import { useEffect, useState } from "react";
import { photoFiles } from "./photo-files";

/** Null while it is looked up, and for a file that is gone. */
export function usePhotoUri(name: string | null): string | null {
  const [found, setFound] = useState<{ name: string; uri: string | null }>();

  useEffect(() => {
    if (name === null) return;
    let wanted = true;
    void photoFiles.displayUri(name).then((uri) => wanted && setFound({ name, uri }));
    return () => {
      wanted = false;
    };
  }, [name]);

  // A recycled list row must not show the photo of the row that it was before.
  return found?.name === name ? found.uri : null;
}
