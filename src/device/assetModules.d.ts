// Metro replaces an imported asset with its index in the asset registry.

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}
