/** Returns a FictionBook file whose `content` (bodies and binaries) follows the description. */
export function createFb2(content: string, encoding = "utf-8"): string {
  return `<?xml version="1.0" encoding="${encoding}"?>
<FictionBook xmlns="http://www.gribuser.ru/xml/fictionbook/2.0" xmlns:l="http://www.w3.org/1999/xlink">
<description><title-info><book-title>River Notes</book-title><lang>en</lang></title-info></description>
${content}
</FictionBook>`;
}
