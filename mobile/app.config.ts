import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'com.example.nightlife';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '';
const mapKeys = {
  ios: process.env.GOOGLE_MAPS_IOS_KEY,
  android: process.env.GOOGLE_MAPS_ANDROID_KEY,
};
const sentry = {
  organization: process.env.SENTRY_ORG,
  project: process.env.SENTRY_PROJECT,
  url: process.env.SENTRY_URL,
};

if (API_URL && !/^https?:\/\/[^/\s]+\/?$/.test(API_URL)) {
  throw new Error('EXPO_PUBLIC_API_URL must be an address such as https://nightlife.example.com');
}

/** Shared links point at the server, so its domain is the one to claim unless others are named. */
const linkDomains = (process.env.LINK_DOMAINS ?? /^https:\/\/([^/:]+)/.exec(API_URL)?.[1] ?? '')
  .split(/[\s,]+/)
  .filter(Boolean);

if (linkDomains.some((domain) => /[/:]/.test(domain))) {
  throw new Error('LINK_DOMAINS must list bare domains such as nightlife.example.com');
}

/** A phone says whether another app is installed only for the schemes declared here. */
const rideSchemes = ['uber', 'lyft', 'gett'];

const NIGHT = '#1C1C1E';
const PLUM = '#4A3B69';

const reasons = {
  location:
    'Nightlife uses your location to show venues, events and posts near you. Other people never see it.',
  camera: 'Nightlife uses the camera to scan tickets when you work an event’s door.',
  pickPhotos: 'Nightlife opens only the photos and videos that you choose to upload.',
  savePhotos: 'Nightlife adds the event photos and videos that you save to your library.',
  calendar: 'Nightlife adds the events that you choose to your calendar.',
};

/** Libraries and Expo's template ask for these, and the app uses none of them. */
const unusedOnAndroid = [
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
  'WRITE_SETTINGS',
];

const plugins: NonNullable<ExpoConfig['plugins']> = [
  ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 168, backgroundColor: NIGHT }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: PLUM }],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-calendar', { calendarPermission: reasons.calendar, remindersPermission: false }],
  [
    'expo-camera',
    { cameraPermission: reasons.camera, microphonePermission: false, recordAudioAndroid: false },
  ],
  // Turning the picker's camera off would take the scanner's permission with it.
  [
    'expo-image-picker',
    {
      photosPermission: reasons.pickPhotos,
      cameraPermission: reasons.camera,
      microphonePermission: false,
    },
  ],
  [
    'expo-media-library',
    {
      photosPermission: reasons.pickPhotos,
      savePhotosPermission: reasons.savePhotos,
      granularPermissions: [],
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: reasons.location,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'react-native-maps',
    { androidGoogleMapsApiKey: mapKeys.android, iosGoogleMapsApiKey: mapKeys.ios },
  ],
  [
    'expo-build-properties',
    {
      android: {
        usesCleartextTraffic: API_URL.startsWith('http:'),
        manifestQueries: {
          intent: rideSchemes.map((scheme) => ({ action: 'VIEW', data: { scheme } })),
        },
      },
    },
  ],
];

// It uploads source maps while building, and fails a build that has no Sentry project.
if (sentry.organization && sentry.project) plugins.push(['@sentry/react-native/expo', sentry]);

const config: ExpoConfig = {
  name: 'Nightlife',
  slug: 'nightlife',
  scheme: 'nightlife',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    associatedDomains:
      linkDomains.length > 0 ? linkDomains.map((domain) => `applinks:${domain}`) : undefined,
    infoPlist: { LSApplicationQueriesSchemes: rideSchemes },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // A backup would carry ticket codes and the offline copy off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NIGHT,
    },
    blockedPermissions: unusedOnAndroid.map((name) => `android.permission.${name}`),
    intentFilters: linkDomains.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/s/' },
    })),
  },
  web: { output: 'single', bundler: 'metro' },
  experiments: { baseUrl: '/app', reactCompiler: true },
  extra: { googleMaps: { ios: !!mapKeys.ios, android: !!mapKeys.android } },
  plugins,
};

export default config;
