export default {
  timeLeft: "{{time}} left",
  skipLabel: "Skip breathing",
  resume: "Keep breathing",
  phases: {
    inhale: { title: "Breathe in", hint: "through your nose" },
    topUp: { title: "A little more", hint: "one short breath on top" },
    exhale: { title: "Long breath out", hint: "slowly, through your mouth" },
    rest: { title: "Breathe normally", hint: "your text is next" },
    paused: { title: "Paused", hint: "carry on when you’re ready" },
  },
} as const;
