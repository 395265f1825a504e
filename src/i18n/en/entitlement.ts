export default {
  prompt: {
    addDocument: {
      title: "Room for every text",
      message:
        "The free version holds one text of your own, for as long as you like. The full version adds:",
    },
    lineMode: {
      title: "Follow the line",
      message:
        "Spot and Page are free for as long as you like. Line mode is in the full version, which adds:",
    },
    speech: {
      title: "Hear it read aloud",
      message: "Reading aloud is in the full version, which adds:",
    },
    readDocument: {
      title: "Keep reading this text",
      message:
        "The free version keeps one of your texts readable. Highlights and reviews stay open in all of them. The full version adds:",
    },
  },
  benefits: {
    documents: "As many texts as you need",
    line: "Line mode, with a guiding pointer",
    speech: "Reading aloud, in step with the text",
  },
  tryFree: "Try everything free for {{count}} days",
  startTrial: "Start trial",
  buy: "Buy once",
  restore: "Restore",
  chooseThisDocument: "Make this my free text",
  trialTerms: "No card, no account, no subscription.",
  purchaseTerms: "One payment. No account, no subscription.",
  notNow: "Not now",
  unavailable: "Store unavailable, try later",
  trialStarted: "Everything is unlocked for {{count}} days.",
  unlocked: "Everything is unlocked. Thank you!",
  status: {
    free: {
      title: "Free version",
      message:
        "One text of your own, in Spot and Page. Try everything for {{count}} days, with no card.",
    },
    trial: {
      title: "Full trial",
      message: "When it ends, nothing is deleted and nothing is charged.",
    },
    trialEnded: {
      title: "Trial ended",
      message: "You’re on the free version, and all your highlights and reviews are still here.",
    },
    purchased: { title: "Full version", message: "Everything is unlocked, for good. Thank you." },
  },
  daysLeft_one: "{{count}} day left",
  daysLeft_other: "{{count}} days left",
  trialEnd: {
    title: "Your trial has ended",
    message:
      "Nothing is deleted, and your highlights and reviews all keep working. Line mode and reading aloud are locked again.",
    choose: "Which text stays readable?",
    chooseNote: "You can choose another once this one is finished, deleted or past its exam.",
    keep: "Keep reading this one",
    continueFree: "Continue for free",
  },
  choice: {
    title: "Make this your free text?",
    confirm: "Keep it readable",
  },
} as const;
