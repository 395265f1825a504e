export default {
  importFile: "Import a file",
  pasteText: "Paste text",
  progress: {
    title: "Adding to your shelf",
    opening: "Opening the file…",
    page: "Page {{completedCount, number}} of {{totalCount, number}}",
    chapter: "Chapter {{completedCount, number}} of {{totalCount, number}}",
    percent: "{{percent}}% read",
    saving: "Laying out the pages…",
  },
  added: "“{{title}}” is on your shelf.",
  pickerFailed: "Couldn’t open your files. Try again.",
  partlyScanned: {
    title_one: "{{count}} page had no text",
    title_other: "{{count, number}} pages had no text",
    message:
      "“{{title}}” is on your shelf, without the pages that are only pictures. To see those, choose “Open the original” in the Reader’s menu.",
  },
  partlyMissing: {
    title_one: "{{count}} part couldn’t be read",
    title_other: "{{count, number}} parts couldn’t be read",
    message:
      "The rest of “{{title}}” is on your shelf. If something is missing, download or save the file again and import that copy.",
  },
  acknowledge: "Got it",
  duplicate: {
    title: "Already on your shelf",
    message: "You added this file before, as “{{title}}”.",
    open: "Open it",
  },
  failureTitles: {
    unreadable: "Couldn't read this file",
    "no-text": "No text found",
    "too-large": "This file is too large",
    storage: "Couldn’t save this text",
  },
  failureMessages: {
    damaged: "“{{fileName}}” is damaged or incomplete. Try downloading it again.",
    drm: "“{{fileName}}” is locked with DRM (copy protection). Look for a copy without it.",
    password: "“{{fileName}}” needs a password. Save a copy without one, then import that.",
    encoding:
      "“{{fileName}}” uses a text encoding that would garble its letters. Save it again as UTF-8, or paste the words in.",
    unsupportedFormat:
      "“{{fileName}}” isn’t a PDF, EPUB, FB2, MOBI, DOCX or text file. Save it as one of those, or paste the words in.",
    inaccessible:
      "The phone couldn’t open “{{fileName}}”. If it’s in the cloud, download it first.",
    characterMap:
      "Stillpage couldn’t load the characters that “{{fileName}}” uses. This phone may be out of space. Free some up, then try again.",
    scanned:
      "“{{fileName}}” holds pictures of pages, not text. Look for a copy where you can select the words, or paste them in.",
    empty: "There are no words in “{{fileName}}”.",
    fileSize:
      "“{{fileName}}” is over {{maxMegabytes}} MB. Try a smaller copy, or one part at a time.",
    unpackedSize:
      "“{{fileName}}” unpacks to more text than a phone can handle. Try one part at a time.",
    nestingDepth:
      "The layout inside “{{fileName}}” is nested too deeply. Save it again as DOCX or plain text.",
    wordCount: "“{{fileName}}” has over {{maxWordCount, number}} words. Try one part at a time.",
    storage: "This phone may be out of space. Free some up, then try “{{fileName}}” again.",
  },
  chooseAnother: "Choose another file",
  pasteInstead: "Paste text instead",
  paste: {
    titleLabel: "Title",
    titlePlaceholder: "Optional",
    textLabel: "Text",
    textPlaceholder: "Paste your notes, an article or a chapter",
    fromClipboard: "Paste from clipboard",
    clipboardEmpty: "There’s no text to paste. Copy some first.",
    longText: "A long text, ready to add",
    clear: "Clear",
    add: "Add to my shelf",
    errors: {
      empty: "Paste or type some words first.",
      tooLarge: "That’s more text than fits in one go. Add it in parts.",
      storage: "Couldn’t save this. Free up some space on this phone, then try again.",
    },
  },
} as const;
