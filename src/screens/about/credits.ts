import type LICENSE_TEXTS from './licenseTexts.json';

export type LicenseId = keyof typeof LICENSE_TEXTS;

/** The attribution of one or more works that share a license. */
interface Attribution {
  readonly licenseId: LicenseId;
  readonly notices: readonly string[];
}

export interface Credit {
  readonly name: string;
  readonly description: string;
  readonly attributions: readonly Attribution[];
}

/** Each notice is the copyright line of the package's license file, or else names its author. */
export const LIBRARY_NOTICES = {
  'async-mutex': 'Copyright (c) 2016 Christian Speckner',
  'date-fns': 'Copyright (c) 2021 Sasha Koss and Lesha Koss',
  expo: 'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)',
  react: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  'react-error-boundary': 'Copyright (c) 2020 Brian Vaughn',
  'react-native': 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  'react-native-fast-tflite': 'Copyright (c) 2023 Marc Rousavy',
  'react-native-gesture-handler': 'Copyright (c) 2016 Software Mansion',
  'react-native-nitro-image': 'Marc Rousavy',
  'react-native-nitro-modules': 'Copyright (c) 2024 Marc Rousavy',
  'react-native-reanimated': 'Copyright (c) 2016 Software Mansion',
  'react-native-safe-area-context': 'Copyright (c) 2019 Th3rd Wave',
  'react-native-screens': 'Copyright (c) 2018 Software Mansion',
  'react-native-svg': 'Copyright (c) [2015-2016] [Horcrux]',
  'react-native-toast-message': 'Copyright (c) 2019 Calin Tamas',
  'react-native-view-shot': 'Copyright (c) 2016 Gaëtan Renaudeau',
  'react-native-worklets': 'Copyright (c) 2024 nobody',
  '@react-navigation/native': 'Copyright (c) 2017 React Navigation Contributors',
  '@react-navigation/native-stack': 'Copyright (c) 2017 React Navigation Contributors',
  valibot: 'Copyright (c) Fabian Hiller',
  valtio: 'Copyright (c) 2020 Poimandres',
};

export const CREDITS: readonly Credit[] = [
  {
    name: 'MoveNet Thunder',
    description: 'Pose model by Google',
    attributions: [
      {
        licenseId: 'Apache-2.0',
        notices: [
          'MoveNet SinglePose Thunder, version 4, by Google.',
          'Changed for this app: converted from TensorFlow.js to TFLite format.',
        ],
      },
      {
        licenseId: 'MIT',
        notices: [
          'The TensorFlow.js files come from human-models.\nCopyright (c) 2021 Vladimir Mandic',
        ],
      },
    ],
  },
  {
    name: 'TensorFlow Lite',
    description: 'Runs the pose model',
    attributions: [
      { licenseId: 'Apache-2.0', notices: ['TensorFlow Lite, also named LiteRT, by Google.'] },
    ],
  },
  {
    name: 'Fraunces',
    description: 'Typeface for titles',
    attributions: [
      { licenseId: 'OFL-1.1', notices: ['Copyright 2018 The Fraunces Project Authors'] },
    ],
  },
  {
    name: 'Figtree',
    description: 'Typeface for text',
    attributions: [
      { licenseId: 'OFL-1.1', notices: ['Copyright 2022 The Figtree Project Authors'] },
    ],
  },
  {
    name: 'Lucide',
    description: 'Icons',
    attributions: [
      { licenseId: 'ISC', notices: ['Copyright (c) 2026 Lucide Icons and Contributors'] },
      {
        licenseId: 'MIT',
        notices: ['Some icons derive from Feather.\nCopyright (c) 2013-present Cole Bemis'],
      },
    ],
  },
  {
    name: 'Libraries',
    description: 'React Native, Expo and more',
    attributions: [
      {
        licenseId: 'MIT',
        notices: Object.entries(LIBRARY_NOTICES).map(([name, notice]) => `${name}\n${notice}`),
      },
    ],
  },
];
