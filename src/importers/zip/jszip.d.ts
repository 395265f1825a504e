import "jszip";

declare module "jszip" {
  // Documented as `ZipObject#internalStream`, but missing from the package's types.
  interface JSZipObject {
    internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
  }
}
