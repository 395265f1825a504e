export default {
  reading: {
    title: "Reading",
    mode: "Default mode",
    font: "Default font",
    theme: "Theme",
    fontSample: "Stay with the page.",
  },
  reminder: {
    title: "Reminder",
    daily: "Daily reminder",
    time: "Time",
    timeTitle: "Reminder time",
    timeNote: "One quiet nudge a day, at about this time.",
    hour: "Hour",
    minute: "Minute",
    denied: "Notifications are off, so reminders can’t reach you.",
    openSettings: "Open phone settings",
    failed: "Couldn’t update the reminder. Please try again.",
    openSettingsFailed: "Couldn’t open them. Find Stillpage in your phone’s settings.",
    notification: {
      title: "A few minutes with your text?",
      body: "Today’s reading and cards are in Study.",
      channelName: "Daily reminder",
    },
  },
  data: {
    title: "Your data",
    note: "Everything stays on this phone, and the phone’s own backups leave it out. Save a backup before you change phones.",
    textCount_one: "{{count, number}} text",
    textCount_other: "{{count, number}} texts",
    highlightCount_one: "{{count, number}} highlight",
    highlightCount_other: "{{count, number}} highlights",
    ok: "OK",
    keepOpen: "Keep Stillpage open until this is done.",
  },
  backup: {
    action: "Save a backup",
    saving: "Making your backup",
    keepSafe: "Keep the backup file somewhere other than this phone.",
    incomplete: {
      title: "Some text is missing from the backup",
      message_one:
        "The text of “{{title}}” couldn’t be read. Its highlights and cards are in the backup.",
      message_other:
        "{{count, number}} texts couldn’t be read, among them “{{title}}”. Their highlights and cards are in the backup.",
    },
    failed: {
      title: "Couldn’t make the backup",
      message: "Your phone may be out of space. Free some up and try again.",
      unreadableDocument:
        "Your work on “{{title}}” couldn’t be read. Try again, or delete that text to back up the rest.",
    },
  },
  restore: {
    action: "Restore a backup",
    checking: "Checking the backup",
    restoring: "Restoring your backup",
    done: "Backup restored",
    confirm: {
      title: "Replace your data with this backup?",
      contents: "The backup from {{date}} holds {{texts}} and {{highlights}}.",
      replaces_zero: "It replaces your settings.",
      replaces_one:
        "It replaces your settings and the text on this phone, with its highlights, cards and progress.",
      replaces_other:
        "It replaces your settings and the {{count, number}} texts on this phone, with their highlights, cards and progress.",
      keeps: "Your trial or purchase stays as it is.",
      action: "Replace my data",
    },
    errors: {
      notBackup: {
        title: "That isn’t a Stillpage backup",
        message: "Look for a file whose name starts with “Stillpage backup”. Nothing was changed.",
      },
      damaged: {
        title: "This backup is damaged",
        message: "Part of it is missing or was altered. Try another copy. Nothing was changed.",
      },
      newerVersion: {
        title: "This backup needs a newer Stillpage",
        message: "Update the app, then restore it again. Nothing was changed.",
      },
      failed: {
        title: "Couldn’t restore the backup",
        message:
          "Check that the file is on this phone and that there is free space, then try again. Nothing was changed.",
      },
    },
  },
  deleteAll: {
    action: "Delete all data",
    confirm: {
      title: "Delete all data?",
      message:
        "Every text, highlight, card and setting is removed from this phone, and that can’t be undone. Your trial or purchase stays as it is.",
      action: "Delete everything",
    },
    failed: {
      title: "Couldn’t delete your data",
      message: "It’s still here. Free up a little space on your phone and try again.",
    },
  },
  about: {
    title: "About",
    action: "About Stillpage",
    name: "Stillpage",
    tagline: "Stay with the page.",
    version: "Version {{version}}",
    promises: "What it doesn’t promise",
    privacyTitle: "Privacy",
    privacy:
      "Your texts, highlights, cards and progress are stored only on this phone. There is no account, no advertising and no analytics. Something leaves the phone only when you share it yourself, such as a backup or an export. Backup files are not encrypted, so keep them somewhere private. Buying goes through your app store.",
    fonts: "Fonts",
    license: "SIL Open Font License 1.1",
    wordLists: "Word lists",
    wordListLicense: "SCOWL word lists",
  },
} as const;
