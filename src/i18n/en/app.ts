export default {
  tabs: { Shelf: "Shelf", Study: "Study", Learn: "Learn" },
  studyTabLabel_one: "Study, {{count}} card due",
  studyTabLabel_other: "Study, {{count, number}} cards due",
  loadError: {
    failed: {
      title: "Couldn’t open your shelf",
      message:
        "Nothing has been changed or deleted. Try again, and if that doesn’t help, restart the phone.",
    },
    newerVersion: {
      title: "Stillpage needs an update",
      message:
        "Your texts were saved by a newer version. Nothing has been changed. Update the app to open them.",
    },
  },
  crash: {
    title: "Something went wrong",
    message: "Your texts, highlights and cards are still on this phone.",
    action: "Back to my shelf",
  },
  writeFailure: "Your latest changes aren’t saved yet. Free up some space on this phone.",
} as const;
