interface BuildSettings {
  /** Unset only in a debug build: `app.config.js` requires an HTTPS address for a release. */
  apiUrl: string | undefined;
  sentryDsn: string | undefined;
  mapStyleUrl: string;
}

/** The bundler replaces each `process.env.EXPO_PUBLIC_*` expression with its value at build time. */
export const BUILD_SETTINGS: BuildSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, ''),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  mapStyleUrl: process.env.EXPO_PUBLIC_MAP_STYLE_URL ?? 'https://tiles.openfreemap.org/styles/liberty',
};
