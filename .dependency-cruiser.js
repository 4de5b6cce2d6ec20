/** The layers of src that each layer may import, besides itself and domain. */
const ALLOWED_LAYERS = {
  domain: [],
  pose: [],
  services: [],
  theme: [],
  device: ['services'],
  storage: ['services'],
  stores: ['storage', 'services', 'pose'],
  components: ['theme'],
  screens: ['components', 'theme', 'stores', 'services'],
  navigation: ['screens', 'components', 'theme', 'stores', 'services'],
};

const NATIVE_DEVICE_MODULES = [
  'expo-(asset|audio|camera|crypto|file-system|haptics|image-manipulator|keep-awake)',
  'expo-(localization|notifications|sensors|sharing|splash-screen|sqlite)',
  'react-native-(fast-tflite|nitro-image|view-shot)',
];

module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
      name: `${layer}-imports`,
      from: { path: `^src/${layer}/` },
      to: { path: '^src/', pathNot: `^src/(${[layer, 'domain', ...allowedLayers].join('|')})/` },
    })),
    {
      name: 'screen-imports-no-other-screen',
      from: { path: '^src/screens/([^/]+)/' },
      to: { path: '^src/screens/[^/]+/', pathNot: '^src/screens/$1/' },
    },
    {
      name: 'only-index-imports-device',
      from: { pathNot: '^(index\\.ts$|src/device/)' },
      to: { path: '^src/device/' },
    },
    {
      name: 'only-device-imports-native-modules',
      from: { path: '^src/', pathNot: '^src/device/' },
      to: { path: `^node_modules/(${NATIVE_DEVICE_MODULES.join('|')})/` },
    },
    {
      name: 'logic-imports-no-react',
      from: { path: '^src/(domain|pose|storage|stores)/' },
      to: { path: '^node_modules/(react|react-native)/' },
    },
    {
      name: 'release-imports-no-tooling',
      from: { path: '^(index\\.ts$|src/)' },
      to: { path: '^(dev|tests|scripts)/' },
    },
    { name: 'no-circular', from: {}, to: { circular: true } },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
