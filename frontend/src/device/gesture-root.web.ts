// A browser recognises gestures itself, so its bundle is spared the library.
export { View as GestureRoot } from "react-native";
