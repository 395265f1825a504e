export default {
  noise: {
    title: "Pink noise",
    caveat: "Helps some, not all.",
    whyLabel: "Why pink noise helps some people and not others",
    volume: "Volume",
    volumeLabel: "noise volume",
    volumeValue: "{{percent}}%",
    error: "Couldn’t start the noise. If you’re on a call, try again after it.",
  },
  noiseNote: {
    title: "Does noise help?",
    summary: "For some people, a little. Try it at a low volume, and stop if it doesn’t help.",
    findings: {
      gain: {
        title: "A small average gain with ADHD",
        body: "Across 13 studies of 335 people with ADHD or marked attention problems, white or pink noise improved results a little.",
      },
      harm: {
        title: "Worse for others",
        body: "People without ADHD did slightly worse with noise than without it.",
      },
      variation: {
        title: "It varies widely",
        body: "One study of 43 children with ADHD found no overall gain. The more inattentive did better, and the more hyperactive or impulsive did worse.",
      },
    },
    limits: "These were short lab tasks, mostly with children and teenagers, not exam results.",
    sourcesTitle: "Sources",
    sources: {
      nigg2024:
        "Nigg et al. (2024), Journal of the American Academy of Child & Adolescent Psychiatry, 63(8).",
      soderlund2007:
        "Söderlund, Sikström & Smart (2007), Journal of Child Psychology and Psychiatry, 48(8).",
      soderlund2024:
        "Söderlund et al. (2024), Scandinavian Journal of Child and Adolescent Psychiatry and Psychology, 12(1).",
    },
    close: "Got it",
  },
  speechFailure: {
    noEngine: {
      title: "This phone has no voice yet",
      message:
        "Turn on text-to-speech in your phone’s accessibility settings, then try again. You can keep reading silently.",
    },
    noVoice: {
      title: "No voice for this language",
      message:
        "Your phone has no offline voice for the language of this text. Add one in its text-to-speech settings, then try again. You can keep reading silently.",
    },
    engineError: {
      title: "The voice didn’t start",
      message:
        "Try again in a moment. If it stays silent, close Stillpage and open it again. You can keep reading silently.",
    },
    confirm: "Read silently",
  },
} as const;
