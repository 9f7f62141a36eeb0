// Android also delivers the sign-in redirect as a link. Following it would unmount the screen that
// is waiting for it.
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes("auth/callback") ? null : path;
}
