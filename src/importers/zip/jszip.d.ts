import "jszip";

declare module "jszip" {
  interface JSZipObject {
    /** The only access to the stored checksum. An empty entry has none. */
    readonly _data: { readonly crc32?: number };
    /** Documented as `ZipObject#internalStream`, but missing from the package's types. */
    internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
  }
}
