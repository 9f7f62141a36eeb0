// The app's entry. The platform is prepared before any screen or schema is loaded.
import "./src/device/prepare";
import "./src/data/open-early";
import "expo-router/entry";
