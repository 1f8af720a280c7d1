/** The package has Flow types only. */
declare module '@react-native/assets-registry/path-support' {
  interface Asset {
    httpServerLocation: string;
    name: string;
    type: string;
  }

  export function getAndroidResourceFolderName(asset: Asset, scale: number): string;
  export function getAndroidResourceIdentifier(asset: Asset): string;
}
