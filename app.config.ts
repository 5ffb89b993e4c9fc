import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tomato Journal',
  slug: 'tomato-garden-journal',
  scheme: 'tomatojournal',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 160,
        backgroundColor: '#FBF6EA',
        dark: { backgroundColor: '#191511' },
      },
    ],
  ],
};

export default config;
