// From the shutter to a file that is safe on the phone.
import { act, render, renderHook, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { createRef } from "react";
import { takeShot } from "@/testing/native-modules";
import { phone } from "@/testing/phone";
import { Camera, useCameraAccess, type CameraHandle } from "./camera";
import { photoFiles } from "./photo-files";
import { downloadAndShare } from "./share";

const filesIn = (folder: Directory): string[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.name]));

test.each([
  [4032, 3024, { width: 1600, height: 1200 }],
  [3024, 4032, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
])("a %i by %i shot is kept at 1,600 px or less", async (width, height, kept) => {
  Object.assign(phone.camera, { width, height });
  const name = await photoFiles.save("p1", takeShot());
  expect(JSON.parse(await new File((await photoFiles.displayUri(name))!).text())).toEqual(kept);
});

test("a saved photo leaves nothing in the cache, which the system may empty", async () => {
  const name = await photoFiles.save("p1", takeShot());
  expect(name).toBe("p1.jpg");
  expect(filesIn(Paths.cache)).toEqual([]);
  expect(filesIn(Paths.document)).toEqual([name]);
});

test("photos still show and upload after an update moves the documents folder", async () => {
  const name = await photoFiles.save("p1", takeShot());
  const moved = new Directory(Paths.cache, "new-container");
  new Directory(moved, "photos").create({ intermediates: true });
  await new File(Paths.document, "photos", name).move(new File(moved, "photos", name));
  expect(await photoFiles.exists(name)).toBe(false);

  const documents = jest.spyOn(Paths, "document", "get").mockReturnValue(moved);
  expect(await photoFiles.exists(name)).toBe(true);
  expect(await photoFiles.uploadPart(name)).toEqual({
    uri: expect.stringContaining("new-container/photos/p1.jpg"),
    name,
    type: "image/jpeg",
  });
  documents.mockRestore();
});

test("a wipe leaves no photo, unsaved shot, report or cached picture", async () => {
  await photoFiles.save("p1", takeShot());
  takeShot();
  await downloadAndShare({ url: "https://a.test", token: "t", fileName: "r.pdf", mimeType: "" });
  await photoFiles.wipe();
  expect([...filesIn(Paths.document), ...filesIn(Paths.cache)]).toEqual([]);
  expect([...phone.imageCachesCleared].sort()).toEqual(["disk", "memory"]);
});

test("a shot taken before the first frame waits for one", async () => {
  phone.camera.earlyShots = 2;
  const camera = createRef<CameraHandle>();
  render(<Camera ref={camera} onReady={() => {}} onError={() => {}} />);
  expect(new File(await camera.current!.takePhoto()).exists).toBe(true);
});

test("a camera allowed in Settings works on coming back", async () => {
  phone.camera.granted = false;
  const { result } = renderHook(useCameraAccess);
  await waitFor(() => expect(result.current).toBe("denied"));
  phone.camera.granted = true;
  await act(async () => phone.comeToForeground());
  expect(result.current).toBe("granted");
});
