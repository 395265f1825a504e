import { createCipheriv, createHash } from "node:crypto";

const PASSWORD_PADDING = Buffer.from(
  "28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a",
  "hex",
);

export interface Encryption {
  readonly trailer: string;
  encrypt(data: Buffer, objectNumber: number): Buffer;
}

function applyRc4(key: Buffer, data: Buffer): Buffer {
  const state = Array.from({ length: 256 }, (_, index) => index);
  const swapBytes = (first: number, second: number) =>
    ([state[first], state[second]] = [state[second]!, state[first]!]);
  for (let i = 0, j = 0; i < 256; i += 1)
    swapBytes(i, (j = (j + state[i]! + key[i % key.length]!) % 256));
  let j = 0;
  return Buffer.from(
    data.map((byte, index) => {
      const i = (index + 1) % 256;
      swapBytes(i, (j = (j + state[i]!) % 256));
      return byte ^ state[(state[i]! + state[j]!) % 256]!;
    }),
  );
}

/** The 40-bit standard security handler of PDF 1.1. With "", only the owner password is set. */
export function createRc4Encryption(userPassword: string): Encryption {
  const hashBytes = (...parts: Buffer[]) => createHash("md5").update(Buffer.concat(parts)).digest();
  const ownerEntry = Buffer.alloc(32, 7);
  const paddedPassword = Buffer.concat([Buffer.from(userPassword), PASSWORD_PADDING], 32);
  const permissions = Buffer.from([0xc0, 0xff, 0xff, 0xff]);
  const key = hashBytes(paddedPassword, ownerEntry, permissions, Buffer.from("id")).subarray(0, 5);
  const userEntry = applyRc4(key, PASSWORD_PADDING);
  return {
    trailer: `/ID [(id) (id)] /Encrypt << /Filter /Standard /V 1 /R 2 /P -64
      /O <${ownerEntry.toString("hex")}> /U <${userEntry.toString("hex")}> >>`,
    encrypt: (data: Buffer, id: number) =>
      applyRc4(hashBytes(key, Buffer.from([id, id >> 8, 0, 0, 0])).subarray(0, 10), data),
  };
}

function applyAes(key: Buffer, iv: Buffer, data: Buffer, isPadded = false): Buffer {
  const cipher = createCipheriv(`aes-${key.length * 8}-cbc`, key, iv).setAutoPadding(isPadded);
  return Buffer.concat([cipher.update(data), cipher.final()]);
}

/** Algorithm 2.B of ISO 32000-2, for a user password. */
function hashPassword(password: string, salt: Buffer): Buffer {
  let hash = createHash("sha256").update(password).update(salt).digest();
  for (let roundCount = 1; ; roundCount += 1) {
    const input = Buffer.concat(Array(64).fill(Buffer.concat([Buffer.from(password), hash])));
    const encrypted = applyAes(hash.subarray(0, 16), hash.subarray(16, 32), input);
    const remainder = encrypted.subarray(0, 16).reduce((sum, byte) => sum + byte) % 3;
    hash = createHash(`sha${256 + remainder * 128}`)
      .update(encrypted)
      .digest();
    if (roundCount >= 64 && encrypted.at(-1)! <= roundCount - 32) return hash.subarray(0, 32);
  }
}

/** The AES-256 standard security handler of PDF 2.0, revision 6. */
export function createAes256Encryption(userPassword: string): Encryption {
  const [key, iv] = [Buffer.alloc(32, 1), Buffer.alloc(16)];
  const [validationSalt, keySalt] = [
    Buffer.alloc(8, `v${userPassword}`),
    Buffer.alloc(8, `k${userPassword}`),
  ];
  const userEntry = [hashPassword(userPassword, validationSalt), validationSalt, keySalt];
  const userKey = applyAes(hashPassword(userPassword, keySalt), iv, key);
  return {
    trailer: `/ID [(id) (id)] /Encrypt << /Filter /Standard /V 5 /R 6 /Length 256 /P -64
      /CF << /StdCF << /CFM /AESV3 >> >> /StmF /StdCF /StrF /StdCF /Perms <${"00".repeat(16)}>
      /O <${"07".repeat(48)}> /OE <${"07".repeat(32)}>
      /U <${Buffer.concat(userEntry).toString("hex")}> /UE <${userKey.toString("hex")}> >>`,
    encrypt: (data) => Buffer.concat([iv, applyAes(key, iv, data, true)]),
  };
}
