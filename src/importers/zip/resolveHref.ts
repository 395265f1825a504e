/**
 * Resolves `href`, found in the entry at `basePath`, to an entry path. A fragment is kept, so the
 * result may be "text/one.xhtml#start".
 */
export function resolveHref(href: string, basePath: string): string {
  const [path = "", fragment] = href.trim().split("#").map(decodePercentEscapes);
  const segments = path.startsWith("/") ? [] : basePath.split("/").slice(0, -1);
  for (const segment of path.split("/")) {
    if (segment === "..") segments.pop();
    else if (segment !== "." && segment !== "") segments.push(segment);
  }
  const resolvedPath = path === "" ? basePath : segments.join("/");
  return fragment ? `${resolvedPath}#${fragment}` : resolvedPath;
}

/** A name such as "100%.html" is often written unescaped, and then stands for itself. */
function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
