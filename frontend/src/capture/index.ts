// Notes and photos: taking them, and showing them.
export { CaptureButtons } from "./capture-buttons";
export { NoteComposer } from "./note-composer";
export { NoteList } from "./note-list";
export { PhotoStrip } from "./photo-strip";
