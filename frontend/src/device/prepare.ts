// A phone needs nothing before the app loads. A browser does: see the web twin.
export {};
