/// <reference types="expo/types/metro-require" />
import { Asset } from "expo-asset";

/** Returns the bundled asset of the pdf.js CMap called `name`. Throws for an unknown `name`. */
export function getCMapAsset(name: string): Asset {
  const cMapModules = require.context("../../node_modules/pdfjs-dist/cmaps", false, /\.bcmap$/);
  return Asset.fromModule(cMapModules<number>(`./${name}.bcmap`));
}
