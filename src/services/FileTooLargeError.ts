export class FileTooLargeError extends Error {
  override readonly name = "FileTooLargeError";

  constructor(byteCount: number, maxByteCount: number) {
    super(`The file has ${byteCount} bytes; maxByteCount is ${maxByteCount}.`);
  }
}
