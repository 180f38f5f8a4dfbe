// Metro turns an imported asset into its id in the asset registry.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  export { default } from '*.png';
}

declare module '*.webp' {
  export { default } from '*.png';
}

declare module '*.ttf' {
  export { default } from '*.png';
}

declare module '*.wav' {
  export { default } from '*.png';
}

declare module '*.html' {
  export { default } from '*.png';
}
