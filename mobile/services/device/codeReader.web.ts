import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera's reader would fetch its WebAssembly from a CDN; this points it at our own copy. */
export async function prepareCodeReader(): Promise<unknown> {
  const { prepareZXingModule } = await import('barcode-detector');
  return prepareZXingModule({ overrides: { locateFile: () => readerUrl }, fireImmediately: true });
}
