/** Gradle and Xcode run this before a release build. It fails unless BACKEND_URL is usable. */
const backendUrl = process.env.BACKEND_URL ?? '';

// The client appends a path, so the URL must have no query or fragment.
if (!/^https:\/\/[^\s?#]+$/.test(backendUrl) || !URL.canParse(backendUrl)) {
  // Xcode lists lines that start with "error:" in its issue navigator.
  console.error(
    `error: A release build needs BACKEND_URL to be an https URL with no query or fragment; ` +
      `received "${backendUrl}". See docs/releasing.md.`,
  );
  process.exitCode = 1;
}
