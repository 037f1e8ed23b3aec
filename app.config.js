const { existsSync } = require('node:fs');
const path = require('node:path');
const { FILL_COLORS, THEME_COLORS } = require('@kapualj/domain/design-tokens');
const privacyManifests = require('./privacy-manifest');

const MAP_ARCHIVE_PATH = 'district-map/map.zip';
const APP_LINK_PATH_PREFIXES = ['/hirek/', '/esemenyek/', '/app/'];

function assertReleaseInputs(apiUrl, projectRoot) {
  const problems = [];
  if (!URL.canParse(apiUrl) || apiUrl !== `https://${new URL(apiUrl).host}`) {
    problems.push(
      "API_URL must be the API address, which is the server's PUBLIC_URL: https://<host>",
    );
  }
  if (!existsSync(path.join(projectRoot, MAP_ARCHIVE_PATH))) {
    problems.push(`The district map ${MAP_ARCHIVE_PATH} is missing: run npm run map:build`);
  }
  if (problems.length > 0)
    throw new Error(`Cannot make a production build:\n  ${problems.join('\n  ')}`);
}

const createSplashOptions = (scheme) => ({
  image: './assets/images/splash-icon.png',
  backgroundColor: THEME_COLORS[scheme].background,
});

const createIntentFilter = (host) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
});

/** Adds the design tokens and one district's build settings to `app.json`. */
module.exports = ({ config, projectRoot }) => {
  const { env } = process;
  const apiUrl = env.API_URL?.trim().toLowerCase().replace(/\/+$/, '');
  const isProduction = env.EAS_BUILD_PROFILE === 'production';
  if (isProduction) assertReleaseInputs(apiUrl, projectRoot);
  const appLinkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];
  const sentryProject = { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT };

  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: env.IOS_BUNDLE_ID || config.ios.bundleIdentifier,
      // `webcredentials` lets the sign-in session return to an HTTPS address.
      associatedDomains: appLinkHosts.flatMap((host) => [
        `applinks:${host}`,
        `webcredentials:${host}`,
      ]),
      privacyManifests,
    },
    android: {
      ...config.android,
      package: env.ANDROID_PACKAGE || config.android.package,
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      intentFilters: appLinkHosts.map(createIntentFilter),
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: FILL_COLORS.blue,
      },
    },
    plugins: [
      ...config.plugins,
      ['expo-dev-client', { addGeneratedScheme: !isProduction }],
      [
        'expo-notifications',
        {
          icon: './assets/images/notification-icon.png',
          color: FILL_COLORS.blue,
          defaultChannel: 'default',
        },
      ],
      [
        'expo-splash-screen',
        { ...createSplashOptions('light'), imageWidth: 120, dark: createSplashOptions('dark') },
      ],
      ...(env.SENTRY_PROJECT ? [['@sentry/react-native/expo', sentryProject]] : []),
    ],
    extra: { apiUrl, sentryDsn: env.SENTRY_DSN, eas: { projectId: env.EAS_PROJECT_ID } },
  };
};
