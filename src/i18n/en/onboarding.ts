export default {
  title: "Stay with the page.",
  introduction: "Stillpage helps you study your own texts. Here is what it won’t promise.",
  takeTest: "Take the 1-minute reading test",
  goToShelf: "Go to my shelf",
  promises: {
    speed: {
      title: "It won’t make you read faster",
      detail: "It helps you keep your place.",
    },
    innerVoice: {
      title: "It won’t silence your inner voice",
      detail: "Research doesn’t support that idea, so Stillpage doesn’t try.",
    },
    privacy: {
      title: "It won’t ask who you are",
      detail: "No account. Your texts stay on this phone.",
    },
  },
  test: {
    title: "Reading test",
    introduction: {
      title: "Find a way to start",
      message:
        "A true story appears one word at a time, at {{wpm}} words a minute. Keep your eyes on the red letter. Three questions follow.",
      reassurance: "It isn’t graded, and you can leave at any time.",
      start: "Start",
    },
    countIn: "Starting in {{seconds}}",
    pause: "Pause",
    resume: "Resume",
    paused: "Paused. Take your time.",
    questionNumber: "Question {{number}} of {{total}}",
    noAnswer: "I don’t remember",
    next: "Next question",
    finish: "See my suggestion",
    result: {
      label: "Your starting point",
      title: "Try {{mode}}",
      titleWithPace: "Try {{mode}} at {{wpm}} wpm",
      reasons: {
        samePace: "One word at a time worked for you here, so you could carry on just like that.",
        slowerPace: "Most of it stayed. A calmer pace gives each word more time to land.",
        line: "Most of it stayed. Line shows the whole sentence, so you can glance back.",
        page: "A set pace isn’t for everyone. On a plain page you choose the speed and can look back.",
      },
      caveat:
        "Three questions can’t measure how well you read. You can switch modes in any session.",
      answers: "You remembered {{count}} of {{total}}",
      correct: "Remembered",
      incorrect: "Not this time",
      makeDefault: "Make {{mode}} my default",
      defaultSaved: "New sessions will start in {{mode}}.",
    },
  },
} as const;
