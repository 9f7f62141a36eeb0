// The view at the app's root, through which the phone's own gesture recognisers get their touches.
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
