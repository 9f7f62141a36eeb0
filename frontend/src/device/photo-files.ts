// Photos waiting on the phone, in the documents folder, known by file name alone.
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { deleteIfPresent, folders } from "./folders";
import { shrinkPhoto } from "./shrink-photo";

const fileOf = (name: string) => new File(folders.photos(), name);

export const photoFiles = {
  /** Takes over the camera's file, and resolves to the photo's name once it is safe. */
  async save(id: string, sourceUri: string): Promise<string> {
    const name = `${id}.jpg`;
    const shrunk = await shrinkPhoto(sourceUri);
    folders.photos().create({ idempotent: true });
    await new File(shrunk.uri).move(fileOf(name));
    deleteIfPresent(new File(sourceUri));
    return name;
  },

  exists: async (name: string): Promise<boolean> => fileOf(name).exists,

  remove: async (name: string): Promise<void> => deleteIfPresent(fileOf(name)),

  async displayUri(name: string): Promise<string | null> {
    const file = fileOf(name);
    return file.exists ? file.uri : null;
  },

  /** A value for FormData. React Native takes a file's address where a browser takes a Blob. */
  async uploadPart(name: string): Promise<Blob> {
    return { uri: fileOf(name).uri, name, type: "image/jpeg" } as unknown as Blob;
  },

  freeBytes: async (): Promise<number | null> => Paths.availableDiskSpace,

  /** Removes every picture and report that the last person took or looked at. */
  async wipe(): Promise<void> {
    [folders.photos(), folders.downloads(), ...folders.scratch()].forEach(deleteIfPresent);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
