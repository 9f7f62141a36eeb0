// The app's folders on a phone, looked up at each use because an iOS update moves them.
import { Directory, File, Paths } from "expo-file-system";

export const folders = {
  photos: () => new Directory(Paths.document, "photos"),
  downloads: () => new Directory(Paths.cache, "downloads"),
  /** Where the camera and the resizer leave a shot if the app is killed before it is saved. */
  scratch: () => ["Camera", "ImageManipulator"].map((name) => new Directory(Paths.cache, name)),
};

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
