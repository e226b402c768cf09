const { withSentryFeedbackResolver, withSentryResolver } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

// The Sentry SDK would otherwise add its browser-only replay and feedback packages to the bundle.
const includeWebPackage = false;

module.exports = withSentryFeedbackResolver(
  withSentryResolver(getDefaultConfig(__dirname), includeWebPackage),
  includeWebPackage,
);
